import { useState } from 'react';
import { FACET_NAMES, useFiltering, type Filtering, type Subject } from '@/hooks/finding-filter';
import { useFindingCounts } from '@/hooks/findings';
import { useToolStatuses } from '@/hooks/integrations';
import type { FindingCounts } from '@/lib/contract/findings';
import type { ToolStatus } from '@/lib/contract/integrations';
import { INTEGRATIONS } from '@/lib/domain/integrations';
import { gapsOf } from './coverage';

/** What stands around a list of findings: its filters, its counts and its tool's health. */
export type Listing = {
  filtering: Filtering;
  status: ToolStatus | undefined;
  /** The tool's default view, whether it applies or not. */
  view: FindingCounts['defaultView'];
  /** Absent where a zero would pass for an answer. While a filter changes, the last filter's. */
  counts: FindingCounts | undefined;
  /** Whether `counts` are those of the present filter. */
  isCounted: boolean;
  isFiltered: boolean;
  /** Whether the tool has been read whole and lately, so that no rows means no findings. */
  isComplete: boolean;
  refresh: () => Promise<unknown>;
};

type Options = {
  enabled?: boolean;
  /** The tool works, but cannot see this subject. */
  isBlind?: boolean;
};

export function useListing(
  subject: Subject,
  { enabled = true, isBlind = false }: Options = {},
): Listing {
  const filtering = useFiltering(subject);
  const tools = useToolStatuses();
  const { data, isPlaceholderData, refetch } = useFindingCounts(filtering.query, enabled);
  const { filter } = filtering;

  const status = tools.data?.items.find(({ tool }) => tool === subject.tool);
  const isComplete =
    !isBlind && !tools.error && status?.progress === null && gapsOf(status).length === 0;
  const [countedTool, setCountedTool] = useState(subject.tool);
  if (!isPlaceholderData && countedTool !== subject.tool) setCountedTool(subject.tool);
  const isDoubtful = isPlaceholderData
    ? data?.total === 0 || countedTool !== subject.tool
    : !isComplete && data?.total === 0 && data.hidden === 0;
  const view =
    subject.tool === 'code_scanner'
      ? (INTEGRATIONS.code_scanner.filters.safeParse(status?.filters).data ?? null)
      : null;
  return {
    filtering,
    status,
    view,
    counts: isDoubtful ? undefined : data,
    isCounted: data !== undefined && !isPlaceholderData,
    isFiltered:
      filter.q !== '' ||
      FACET_NAMES.some((facet) => filter[facet].length > 0) ||
      (view !== null && filter.defaults),
    isComplete,
    refresh: () => Promise.all([tools.refetch(), refetch()]),
  };
}
