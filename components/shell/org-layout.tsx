import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PushAlerts } from '@/components/inbox/push-alerts';
import { useTheme, useWide } from '@/components/ui';
import { OrgGate } from './org-gate';
import { ScreenStack } from './screen-stack';
import { SideRail } from './side-rail';

export function OrgLayout(): ReactNode {
  const { tw } = useTheme();
  const wide = useWide();
  return (
    <OrgGate>
      <View style={tw('flex-1 flex-row')}>
        {wide && <SideRail />}
        <View style={tw('flex-1')}>
          <ScreenStack />
          <PushAlerts />
        </View>
      </View>
    </OrgGate>
  );
}
