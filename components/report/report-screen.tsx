import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/shell/screen';
import {
  Banner,
  Button,
  Chip,
  ChipRow,
  FailureBanner,
  QueryView,
  Section,
  useTheme,
} from '@/components/ui';
import { useOrg } from '@/hooks/org';
import { useExportReport, useReportPreview } from '@/hooks/reports';
import {
  dayIn,
  rangeProblem,
  REPORT_SECTIONS,
  SECTION_LABELS,
  type ReportSection,
} from '@/lib/domain/report';
import { Preview } from './preview';
import { rangeOf, RangeSection, type RangeChoice } from './range-section';

const WAYS = [
  { via: 'mail', label: 'E-mail', icon: 'mail', variant: 'secondary' },
  { via: 'share', label: 'Export PDF', icon: 'share', variant: 'primary' },
] as const;

export function ReportScreen(): ReactNode {
  const { tw } = useTheme();
  const today = dayIn(useOrg().timeZone, new Date());
  const [choice, setChoice] = useState<RangeChoice>(30);
  const [sections, setSections] = useState<ReportSection[]>([...REPORT_SECTIONS]);
  const range = rangeOf(choice, today);
  const problem = rangeProblem(range.rangeFrom, range.rangeTo, today);
  const preview = useReportPreview(range, !problem);
  const sending = useExportReport();

  const toggle = (toggled: ReportSection): void =>
    setSections(
      REPORT_SECTIONS.filter((section) => sections.includes(section) !== (section === toggled)),
    );

  const footer = (
    <>
      <FailureBanner error={sending.error} />
      {sending.data ? (
        <Banner tone="info" text={sending.data} action={{ label: 'OK', onPress: sending.reset }} />
      ) : null}
      <View style={tw('flex-row gap-3')}>
        {WAYS.map(({ via, ...look }) => (
          <Button
            {...look}
            key={via}
            needsServer
            busy={sending.isPending && sending.variables.via === via}
            disabled={sending.isPending || problem !== null || sections.length === 0}
            onPress={() => sending.mutate({ ...range, sections, via })}
            style={tw('flex-1')}
          />
        ))}
      </View>
    </>
  );

  return (
    <Screen tab title="Report" query={problem ? undefined : preview} footer={footer}>
      <RangeSection {...{ choice, today, problem }} onChange={setChoice} />
      <Section padded title="Sections">
        <ChipRow wrap label="Sections">
          {REPORT_SECTIONS.map((section) => (
            <Chip
              key={section}
              label={SECTION_LABELS[section]}
              icon={sections.includes(section) ? 'check' : 'plus'}
              selected={sections.includes(section)}
              onPress={() => toggle(section)}
            />
          ))}
        </ChipRow>
        {sections.length === 0 && <Banner tone="danger" text="Choose at least one section" />}
      </Section>
      {!problem && (
        <QueryView query={preview}>{(figures) => <Preview {...{ figures, sections }} />}</QueryView>
      )}
    </Screen>
  );
}
