import type { ReactNode } from 'react';
import { View } from 'react-native';
import { integrationHref } from '@/components/integrations/connect-button';
import { Banner, formatDate, Progress, useTheme } from '@/components/ui';
import { connectedTools } from '@/hooks/integrations';
import { useCan } from '@/hooks/org';
import type { Page } from '@/lib/contract/common';
import type { FeedSummary } from '@/lib/contract/cves';
import type { ToolStatus } from '@/lib/contract/integrations';
import type { SourceStatus } from '@/lib/contract/sources';
import { TOOL_LABELS } from '@/lib/domain/vocabulary';

/** Only NVD, KEV and EPSS warn here, and each is known by its initials. */
function trouble({ id, status, newestAt }: SourceStatus): string {
  const name = id.toUpperCase();
  if (status === 'failing') return `${name} could not be read.`;
  return `${name}: nothing new${newestAt ? ` since ${formatDate(newestAt)}` : ''}.`;
}

/** What the public sources have not delivered. */
export function SourceNotices({ summary }: { summary: FeedSummary }): ReactNode {
  const { tw } = useTheme();
  const { loading, warnings } = summary;
  return (
    <>
      {warnings.length > 0 && (
        <Banner
          flush
          tone="danger"
          title="The feed may be out of date"
          text={warnings.map(trouble).join(' ')}
          action={{ label: 'Sources', href: '/feed-sources' }}
        />
      )}
      {loading && (
        <View style={tw('border-b border-line px-4 py-2.5')}>
          <Progress
            label={`Loading CVEs, ${Math.floor(loading.done * 100)}% · ${loading.label}`}
            share={loading.done}
          />
        </View>
      )}
    </>
  );
}

/** Why a card without the badge may still touch the organization. */
export function ToolNotice({ tools }: { tools: Page<ToolStatus> }): ReactNode {
  const admin = useCan('admin');
  if (connectedTools(tools).length === 0) {
    return (
      <Banner
        flush
        tone="info"
        icon="plug"
        text={`Your systems are not being checked yet.${admin ? '' : ' Ask an Admin to connect an integration.'}`}
        action={admin ? { label: 'Connect an integration', href: integrationHref() } : undefined}
      />
    );
  }
  const stale = tools.items
    .filter((tool) => tool.stale || tool.status === 'failing')
    .map(({ tool }) => TOOL_LABELS[tool].vendor);
  return (
    stale.length > 0 && (
      <Banner
        flush
        tone="danger"
        text={`Badges may be out of date: ${stale.join(', ')} did not sync fully.`}
        action={{ label: 'Details', href: admin ? integrationHref() : '/impact' }}
      />
    )
  );
}
