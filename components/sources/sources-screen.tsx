import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/screen';
import {
  Badge,
  ExternalLink,
  formatAge,
  formatWhen,
  plural,
  Progress,
  QueryView,
  Section,
  Text,
  useTheme,
  type BadgeTone,
} from '@/components/ui';
import { useSources } from '@/hooks/feed';
import type { SourceStatus } from '@/lib/contract/sources';

const KINDS: Record<SourceStatus['kind'], string> = {
  records: 'Records',
  exploitation: 'Exploitation',
  news: 'News and research',
};

const STATUSES: Record<SourceStatus['status'], { label: string; tone: BadgeTone }> = {
  ok: { label: 'OK', tone: 'ok' },
  pending: { label: 'Pending', tone: 'info' },
  stale: { label: 'Stale', tone: 'neutral' },
  failing: { label: 'Failing', tone: 'danger' },
};

function SourceRow({ source }: { source: SourceStatus }): ReactNode {
  const { tw } = useTheme();
  const { status, lastSuccessAt, newestAt, rejectedRecords, progress, error, nextPollAt } = source;
  const facts = [
    lastSuccessAt ? `Last read ${formatWhen(lastSuccessAt)}` : 'Not read yet',
    newestAt && `newest item ${formatAge(newestAt)}`,
    rejectedRecords > 0 && `${plural(rejectedRecords, 'malformed record')} skipped`,
  ];
  return (
    <View style={tw('gap-1 px-4 pb-3')}>
      <View style={tw('-mb-2 flex-row items-center justify-between gap-3')}>
        <View style={tw('shrink')}>
          <ExternalLink url={source.homepage} label={source.name} />
        </View>
        <Badge {...STATUSES[status]} />
      </View>
      <Text variant="small">{facts.filter(Boolean).join(' · ')}</Text>
      {status === 'stale' && (
        <Text variant="small">
          Reads succeed, but nothing new has come for over {source.staleAfterDays} days.
        </Text>
      )}
      {error ? (
        <Text variant="small" color="danger">
          {error}
          {nextPollAt ? ` (next try ${formatWhen(nextPollAt)})` : ''}
        </Text>
      ) : null}
      {progress && <Progress label={progress.label} share={progress.done} />}
      <Text variant="small" color="muted">
        {source.credit}
      </Text>
    </View>
  );
}

export function SourcesScreen(): ReactNode {
  const query = useSources();
  return (
    <Screen title="Sources" query={query}>
      <QueryView query={query}>
        {({ items }) =>
          Object.entries(KINDS).map(([kind, title]) => (
            <Section key={kind} title={title}>
              {items
                .filter((source) => source.kind === kind)
                .map((source) => (
                  <SourceRow key={source.id} source={source} />
                ))}
            </Section>
          ))
        }
      </QueryView>
    </Screen>
  );
}
