import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OrgSwitcher } from '@/components/orgs/org-switcher';
import { IconButton, Text, useTheme, useWide } from '@/components/ui';
import { InboxBell } from './inbox-bell';
import { HOME } from './next-path';
import { tabOf } from './tabs';

export const COLUMN = 'w-full max-w-3xl self-center';

export type HeaderProps = {
  title: string;
  /** One of the five tabs: it has the org switcher and the bell in place of a way back. */
  tab?: boolean;
  /** Icon buttons at the right. */
  actions?: ReactNode;
};

function BackButton(): ReactNode {
  const parent = tabOf(usePathname())?.href ?? HOME;
  return (
    <IconButton
      icon="arrow-left"
      label="Back"
      onPress={() => (router.canGoBack() ? router.back() : router.replace(parent))}
    />
  );
}

export function Header({ title, tab, actions }: HeaderProps): ReactNode {
  const { tw } = useTheme();
  const wide = useWide();
  return (
    <View style={tw('border-b border-line bg-surface')}>
      <View
        style={tw(
          COLUMN,
          'flex-row items-center pr-1',
          wide ? 'min-h-14' : 'min-h-13',
          tab ? 'pl-4' : 'gap-1 pl-1',
        )}
      >
        {!tab && <BackButton />}
        <Text
          variant={tab ? 'title' : 'heading'}
          level={1}
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={tw(tab ? 'pr-3' : 'flex-1')}
        >
          {title}
        </Text>
        {tab && <View style={tw('flex-1 flex-row justify-end')}>{!wide && <OrgSwitcher />}</View>}
        {actions}
        {tab && <InboxBell />}
      </View>
    </View>
  );
}
