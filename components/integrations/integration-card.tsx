import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Badge,
  Banner,
  Button,
  Card,
  Divider,
  Fact,
  formatWhen,
  Text,
  useTheme,
  type BadgeTone,
} from '@/components/ui';
import type { Integration, IntegrationStatus } from '@/lib/contract/integrations';
import { INTEGRATIONS } from '@/lib/domain/integrations';
import { TOOL_LABELS, type Tool } from '@/lib/domain/vocabulary';
import { CardActions } from './card-actions';
import { FilterFact } from './filter-fields';
import { IntegrationForm } from './integration-form';
import { Modules } from './modules';
import { masked } from './settings-form';
import { SyncProgress } from './sync-progress';
import { announceTest } from './test-result';

const STATUSES: Record<IntegrationStatus, { label: string; tone: BadgeTone }> = {
  unconfigured: { label: 'Not configured', tone: 'neutral' },
  ok: { label: 'OK', tone: 'ok' },
  failing: { label: 'Failing', tone: 'danger' },
  disabled: { label: 'Disabled', tone: 'neutral' },
};

const GIVES: Record<Tool, string> = {
  endpoint: 'detections, vulnerabilities, fleet',
  code_scanner: 'issues in repositories',
  cloud: 'machines, images, functions',
};

function Saved({ card }: { card: Integration }): ReactNode {
  const { tw } = useTheme();
  const { lastSyncAt, nextSyncAt, progress } = card;
  return (
    <View style={tw('gap-1.5')}>
      {INTEGRATIONS[card.tool].fields.map(({ name, label }) => (
        <Fact key={name} label={label}>
          {masked(card, name)}
        </Fact>
      ))}
      <Fact label="Region">{card.region}</Fact>
      <FilterFact {...card} />
      <Fact label="Last sync">{lastSyncAt ? formatWhen(lastSyncAt) : 'None yet'}</Fact>
      <Fact label="Next sync">{nextSyncAt && !progress ? formatWhen(nextSyncAt) : null}</Fact>
    </View>
  );
}

/** `wanted`: the user came here for this tool, so an empty card opens its form. */
export function IntegrationCard(props: { card: Integration; wanted: boolean }): ReactNode {
  const { card, wanted } = props;
  const { tw } = useTheme();
  const { tool, status, lastError, progress } = card;
  const { vendor, segment } = TOOL_LABELS[tool];
  const [editing, setEditing] = useState(wanted && status === 'unconfigured');
  const failing = status === 'failing';
  const edit = (): void => setEditing(true);

  function onSaved(result: Integration): void {
    announceTest(result);
    // After a refusal the form stays, so that a slip can be put right without typing everything.
    if (result.status !== 'failing') setEditing(false);
  }

  return (
    <Card role="group" aria-label={vendor} style={tw(failing && 'border-danger')}>
      <View>
        <View style={tw('flex-row flex-wrap items-center justify-between gap-x-3')}>
          <Text variant="heading" level={2}>
            {vendor}
          </Text>
          <View role="status">
            <Badge {...STATUSES[status]} />
          </View>
        </View>
        <Text variant="small" color="muted">{`${segment}: ${GIVES[tool]}`}</Text>
      </View>
      {failing && <Banner tone="danger" text={lastError ?? 'The last sync failed.'} />}
      {status === 'disabled' && <Banner text="It does not sync. Its findings are marked stale." />}
      {progress && <SyncProgress progress={progress} />}
      {editing ? (
        <IntegrationForm card={card} onSaved={onSaved} onCancel={() => setEditing(false)} />
      ) : status === 'unconfigured' ? (
        <Button label="Connect" icon="plug" aria-label={`Connect ${vendor}`} onPress={edit} />
      ) : (
        <>
          <Saved card={card} />
          {status !== 'disabled' && card.modules.length > 0 && (
            <>
              <Divider />
              <Modules card={card} />
            </>
          )}
          <CardActions card={card} onEdit={edit} />
        </>
      )}
    </Card>
  );
}
