import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text, useTheme } from '@/components/ui';
import type { CoverageGap } from '@/lib/contract/impact';

/** What the tools could not tell, so that silence is not read as safety. */
export function CoverageGaps({ gaps }: { gaps: CoverageGap[] }): ReactNode {
  const { tw } = useTheme();
  return gaps.map(({ kind, message }) => {
    const broken = kind === 'denied' || kind === 'stale';
    return (
      <View key={message} style={tw('flex-row gap-2')}>
        <View style={tw('pt-0.5')}>
          <Icon
            name={broken ? 'alert' : 'eye-closed'}
            size={14}
            color={broken ? 'danger' : 'muted'}
          />
        </View>
        <Text variant="small" color={broken ? 'danger' : 'muted'} style={tw('flex-1')}>
          {message}
        </Text>
      </View>
    );
  });
}
