import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ExternalLink, formatAge, Text, useFirstFew, useTheme } from '@/components/ui';
import type { FeedSummary } from '@/lib/contract/cves';

const SHOWN_AT_FIRST = 2;

export function UnnamedReports({
  reports,
}: {
  reports: FeedSummary['reportedWithoutCve'];
}): ReactNode {
  const { tw } = useTheme();
  const [shown, showAll] = useFirstFew(reports, SHOWN_AT_FIRST);
  if (reports.length === 0) return null;
  return (
    <View style={tw('border-b border-line bg-canvas px-4 pb-1.5 pt-2.5')}>
      <Text variant="label" color="muted" level={2}>
        Reported, no CVE yet
      </Text>
      {shown.map(({ url, title, sourceName, publishedAt }) => (
        <ExternalLink
          key={url}
          url={url}
          label={title}
          detail={`${sourceName} · ${formatAge(publishedAt)}`}
        />
      ))}
      {showAll}
    </View>
  );
}
