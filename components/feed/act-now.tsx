import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Badge, plural, Text, Touchable, useTheme } from '@/components/ui';
import type { Cve } from '@/lib/contract/cves';
import { assetsText } from './cve-marks';

/** The current zero-days that match the organization. Their score alone could put them last. */
export function ActNow({ cves }: { cves: Cve[] }): ReactNode {
  const { tw } = useTheme();
  if (cves.length === 0) return null;
  return (
    <View
      role="region"
      aria-label="Act now"
      style={tw('gap-1.5 border-b border-line bg-canvas pb-2.5 pt-2')}
    >
      <View style={tw('flex-row flex-wrap items-center gap-x-1.5 px-4')}>
        <Badge tone="strong" icon="zap" label="Act now" />
        <Text variant="label" level={2}>
          {plural(cves.length, 'zero-day')} on your assets
        </Text>
      </View>
      <ScrollView
        horizontal
        contentContainerStyle={tw('grow gap-2 px-4')}
        showsHorizontalScrollIndicator={false}
      >
        {cves.map((cve) => (
          <Touchable
            key={cve.id}
            href={`/cve/${cve.id}`}
            style={tw(
              'w-64 grow justify-center rounded-lg border border-ink bg-surface px-3 py-1.5',
            )}
          >
            <Text variant="label" numberOfLines={1}>
              {cve.title}
            </Text>
            <Text variant="small" color="muted" numberOfLines={1}>
              {cve.id} · {assetsText(cve)}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}
