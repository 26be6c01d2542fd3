import type { ReactNode } from 'react';
import { View } from 'react-native';
import { countText } from '@/components/findings/finding-row';
import { cveFindingsHref } from '@/components/findings/links';
import { Divider, Row } from '@/components/ui';
import { useCveFindingCounts } from '@/hooks/findings';
import { TOOL_LABELS, TOOLS, type Tool } from '@/lib/domain/vocabulary';

function ToolRow({ cveId, tool }: { cveId: string; tool: Tool }): ReactNode {
  const counts = useCveFindingCounts(cveId, tool).data;
  if (!counts?.total) return null;
  return (
    <View>
      <Divider />
      <Row
        icon="bug"
        title={`Triage ${countText(counts.total, counts.exact, 'finding')}`}
        trailing={TOOL_LABELS[tool].segment}
        href={cveFindingsHref(cveId, tool)}
      />
    </View>
  );
}

/** The way from a CVE to the place where its status is set, for each tool that reports it. */
export function FindingsRows({ cveId }: { cveId: string }): ReactNode {
  return TOOLS.map((tool) => <ToolRow key={tool} cveId={cveId} tool={tool} />);
}
