import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AskAiButton } from '@/components/ask/ask-ai-button';
import { Screen } from '@/components/shell/screen';
import { Banner, Button, formatWhen, QueryView, useTheme } from '@/components/ui';
import { useFinding, useSetStatus } from '@/hooks/findings';
import { isRefused } from '@/hooks/query-state';
import type { FindingDetail } from '@/lib/contract/findings';
import { TOOL_LABELS } from '@/lib/domain/vocabulary';
import { Asset, Cves, Remedy, Reported } from './facts';
import { History } from './history';
import { StatusSheet } from './status-sheet';
import { Summary } from './summary';

function Actions({ finding }: { finding: FindingDetail }): ReactNode {
  const { tw } = useTheme();
  const [open, setOpen] = useState(false);
  const setStatus = useSetStatus();
  return (
    <View style={tw('flex-row flex-wrap gap-3')}>
      <AskAiButton contextType="finding" contextId={finding.id} style={tw('grow')} />
      {finding.canSetStatus && (
        <Button
          needsServer
          variant="primary"
          label="Set status"
          onPress={() => setOpen(true)}
          style={tw('grow')}
        />
      )}
      {open && (
        <StatusSheet
          title="Set status"
          current={finding.status}
          onSave={(body) => setStatus.mutateAsync({ params: { fid: finding.id }, body })}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

export function FindingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFinding(id);
  return (
    <Screen
      title="Finding"
      query={query}
      footer={query.data && !isRefused(query) && <Actions finding={query.data} />}
    >
      <QueryView query={query}>
        {(finding) => (
          <>
            {finding.stale && (
              <Banner
                tone="danger"
                title="This finding is stale"
                text={`Last confirmed by ${TOOL_LABELS[finding.tool].vendor}: ${formatWhen(finding.lastSeen)}. It may have changed since.`}
              />
            )}
            <Summary finding={finding} />
            <Remedy finding={finding} />
            <Asset finding={finding} />
            <Cves finding={finding} />
            <Reported finding={finding} />
            <History finding={finding} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
