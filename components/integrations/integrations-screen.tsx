import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';
import { QueryView, Text, useTheme } from '@/components/ui';
import { useIntegrations } from '@/hooks/integrations';
import type { Integration } from '@/lib/contract/integrations';
import { IntegrationCard } from './integration-card';
import { SyncNowButton } from './sync-now-button';

export function IntegrationsScreen(): ReactNode {
  const { tw } = useTheme();
  const { tool: wanted } = useLocalSearchParams<{ tool?: string }>();
  const query = useIntegrations();
  // The tool that the user came for leads, then the endpoint platform.
  const place = ({ tool }: Integration): number =>
    [tool === wanted, tool === 'endpoint', true].indexOf(true);
  return (
    <Screen
      title="Integrations"
      query={query}
      actions={query.data && <SyncNowButton style={tw('max-w-3/5')} />}
    >
      <QueryView query={query}>
        {({ items }) => (
          <>
            {[...items]
              .sort((a, b) => place(a) - place(b))
              .map((card) => (
                <IntegrationCard key={card.tool} card={card} wanted={card.tool === wanted} />
              ))}
            <Text variant="small" color="muted" style={tw('px-1')}>
              Tools sync every 30 minutes, and are only ever read. Credentials are encrypted on the
              server, which gives back only their last 4 characters.
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
