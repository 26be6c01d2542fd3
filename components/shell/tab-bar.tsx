import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Icon, Text, Touchable, useTheme, useWide } from '@/components/ui';
import { TABS, useTabs } from './tabs';

/** The place in the navigation that is open, as each platform announces it. */
export function currentState(current: boolean): object {
  return Platform.OS === 'web'
    ? { 'aria-current': current ? 'page' : undefined }
    : { 'aria-selected': current };
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { tw } = useTheme();
  const tabs = useTabs();
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[
        tw('flex-row border-t border-line bg-surface px-1'),
        { paddingBottom: insets.bottom },
      ]}
    >
      {tabs.map(({ href, label, icon }) => {
        const route = state.routes.find(({ name }) => `/${name}` === href);
        const current = route === state.routes[state.index];
        const color = current ? 'link' : 'muted';
        return (
          <Touchable
            key={href}
            role="link"
            {...currentState(current)}
            // Unlike a link to its address, this returns to the tab with its filters as they were.
            onPress={() => route && navigation.navigate(route.name, route.params)}
            style={tw('flex-1 items-center gap-0.5 rounded-lg pb-1 pt-1.5')}
            dims
          >
            <View style={tw('rounded-full px-4 py-1', current && 'bg-accent-soft')}>
              <Icon name={icon} size={19} color={color} />
            </View>
            <Text variant="caption" color={color} maxFontSizeMultiplier={1.3} numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabsLayout(): ReactNode {
  const { tw } = useTheme();
  const wide = useWide();
  return (
    <Tabs
      backBehavior="history"
      tabBar={(props) => (wide ? null : <TabBar {...props} />)}
      screenOptions={{ headerShown: false, sceneStyle: tw('bg-canvas') }}
    >
      {TABS.map(({ href }) => (
        <Tabs.Screen key={href} name={href.slice(1)} />
      ))}
    </Tabs>
  );
}
