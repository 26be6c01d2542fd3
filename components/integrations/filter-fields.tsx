import type { ReactNode } from 'react';
import { describeView, LABELS } from '@/components/findings/labels';
import { Chip, ChipRow, Fact, Labelled, Select } from '@/components/ui';
import { toggled } from '@/hooks/finding-filter';
import type { Integration } from '@/lib/contract/integrations';
import {
  SPOTLIGHT_SCOPE_LABELS,
  SPOTLIGHT_SCOPES,
  type FiltersOf,
} from '@/lib/domain/integrations';
import { MATURITIES, SEVERITIES, type Tool } from '@/lib/domain/vocabulary';

type Filters = Integration['filters'];
type Props = { tool: Tool; value: Filters; error?: string; onChange: (value: Filters) => void };

const SCOPES = SPOTLIGHT_SCOPES.map((value) => ({ value, label: SPOTLIGHT_SCOPE_LABELS[value] }));
const SCOPE = 'Vulnerabilities to read';
const VIEW = 'Default view';

export function FilterFields({ tool, value, error, onChange }: Props): ReactNode {
  if (tool === 'endpoint') {
    return (
      <Select
        label={SCOPE}
        hint="Narrowing this closes the findings outside it, as out of scope."
        options={SCOPES}
        value={(value as FiltersOf<'endpoint'>).spotlight}
        onChange={(spotlight) => onChange({ spotlight })}
      />
    );
  }
  if (tool !== 'code_scanner') return null;
  const view = value as FiltersOf<'code_scanner'>;
  const chips = <Name extends keyof typeof view>(
    name: Name,
    choices: readonly (typeof view)[Name][number][],
  ): ReactNode => {
    const chosen: readonly string[] = view[name];
    return choices.map((choice) => (
      <Chip
        key={choice}
        label={LABELS[choice]}
        selected={chosen.includes(choice)}
        onPress={() => onChange({ ...view, [name]: toggled(chosen, choice) })}
      />
    ));
  };
  return (
    <Labelled
      label={VIEW}
      hint="Every finding is read. The list opens on those that have any of these."
      error={error}
    >
      <ChipRow wrap label={VIEW}>
        {chips('severities', SEVERITIES)}
        {chips('maturities', MATURITIES)}
      </ChipRow>
    </Labelled>
  );
}

export function FilterFact({ tool, filters }: Pick<Integration, 'tool' | 'filters'>): ReactNode {
  if (tool === 'endpoint') {
    const { spotlight } = filters as FiltersOf<'endpoint'>;
    return <Fact label="Vulnerabilities">{SPOTLIGHT_SCOPE_LABELS[spotlight]}</Fact>;
  }
  if (tool !== 'code_scanner') return null;
  return <Fact label={VIEW}>{describeView(filters as FiltersOf<'code_scanner'>)}</Fact>;
}
