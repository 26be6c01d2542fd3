import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Badge,
  formatCount,
  formatDate,
  Icon,
  plural,
  Text,
  TierBadge,
  Touchable,
  useTheme,
  type IconName,
} from '@/components/ui';
import type { FindingQuery } from '@/hooks/finding-filter';
import type { Finding, FindingGroup, Rated } from '@/lib/contract/findings';
import { ASSETS, LABELS } from './labels';

/** Why it is urgent, and whether that is current. */
export function Marks({ rated }: { rated: Rated }): ReactNode {
  const detection = rated.kind === 'detection';
  return (
    <>
      {detection && <Badge label="Detection" />}
      {rated.kev && <Badge label="KEV" />}
      {rated.exploited && !detection && <Badge label="Exploited" />}
      {rated.stale && <Badge label="Stale" tone="danger" />}
    </>
  );
}

export function StatusBadge(props: Pick<Finding, 'status' | 'resolution'>): ReactNode {
  // A finding that merely left the scope must not look fixed.
  if (props.resolution === 'out_of_scope') return <Badge label="Out of scope" />;
  const tones = { open: 'neutral', in_progress: 'info', accepted: 'info', resolved: 'ok' } as const;
  return <Badge label={LABELS[props.status]} tone={tones[props.status]} />;
}

type LayoutProps = {
  rated: Rated;
  href: Href;
  title: string;
  icon: IconName;
  where: string;
  aside?: string;
  children?: ReactNode;
};

function Layout({ rated, href, title, icon, where, aside, children }: LayoutProps): ReactNode {
  const { tw } = useTheme();
  // Some tools begin the title with it.
  const cveId = [title, where].some((text) => text.startsWith(`${rated.cveId} `))
    ? null
    : rated.cveId;
  return (
    <Touchable href={href} flush style={tw('flex-row gap-3 px-4 py-2.5')}>
      <View>
        <TierBadge tier={rated.tier} />
      </View>
      <View style={tw('flex-1 gap-0.5')}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <View style={tw('flex-row items-center gap-1.5')}>
          <Icon name={icon} size={13} />
          <Text variant="small" numberOfLines={1} style={tw('flex-1')}>
            {where}
          </Text>
          {aside ? (
            <Text variant="small" color="muted" style={tw('max-w-1/2 text-right')}>
              {aside}
            </Text>
          ) : null}
        </View>
        <View style={tw('flex-row flex-wrap items-center gap-x-1.5 gap-y-1')}>
          <Text variant="small" color="muted">
            {[cveId, LABELS[rated.severity]].filter(Boolean).join(' · ')}
          </Text>
          <Marks rated={rated} />
          {children}
        </View>
      </View>
    </Touchable>
  );
}

/** `inGroup`: its neighbours have the same title, so the asset leads. */
export function FindingRow(props: { finding: Finding; inGroup?: boolean }): ReactNode {
  const { finding, inGroup } = props;
  const asset = ASSETS[finding.assetType];
  const withoutCve = finding.title.replace(/^CVE-[\d-]+ (in|-) /, '');
  return (
    <Layout
      rated={finding}
      href={`/finding/${finding.id}`}
      title={inGroup ? finding.assetName : finding.title}
      icon={asset.icon}
      where={inGroup ? withoutCve : finding.assetName}
      aside={formatDate(finding.firstSeen)}
    >
      {finding.status !== 'open' && <StatusBadge {...finding} />}
    </Layout>
  );
}

export function countText(count: number, exact: boolean, noun: string): string {
  return exact ? plural(count, noun) : `${formatCount(count)}+ ${noun}s`;
}

/** Opens the group under the same filters, so that it holds what its row has counted. */
export function GroupRow(props: { group: FindingGroup; query: FindingQuery }): ReactNode {
  const { group, query } = props;
  const { key, assetCount, findingCount, exact } = group;
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  return (
    <Layout
      rated={group}
      href={{ pathname: '/finding/group/[key]', params: { ...Object.fromEntries(given), key } }}
      title={group.title}
      icon="stack"
      where={countText(assetCount, exact, 'asset')}
      aside={findingCount > assetCount ? countText(findingCount, exact, 'finding') : undefined}
    />
  );
}
