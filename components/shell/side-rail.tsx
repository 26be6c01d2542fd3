import { router, usePathname, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { OrgSwitcher } from '@/components/orgs/org-switcher';
import { Icon, Text, Touchable, useTheme } from '@/components/ui';
import { useScope } from '@/hooks/org';
import { ROLE_LABELS } from '@/lib/domain/roles';
import { currentState } from './tab-bar';
import { tabOf, useTabs } from './tabs';

export function SideRail(): ReactNode {
  const { tw } = useTheme();
  const { user, org } = useScope();
  const tabs = useTabs();
  const pathname = usePathname();
  const href = useUnstableGlobalHref();
  const open = tabOf(pathname);
  const onTab = open?.href === pathname;

  // Each tab opens again with its filters as they were.
  const lastHrefs = useRef(new Map<string, string>());
  useEffect(() => {
    if (onTab) lastHrefs.current.set(pathname, href);
  }, [onTab, pathname, href]);

  function go(tabHref: string): void {
    const target = lastHrefs.current.get(tabHref) ?? tabHref;
    if (onTab) router.navigate(target);
    else router.dismissTo(target);
  }

  return (
    <View role="navigation" aria-label="Main" style={tw('w-60 border-r border-line bg-surface')}>
      <View style={tw('min-h-14 justify-center px-2')}>
        <OrgSwitcher />
      </View>
      <ScrollView contentContainerStyle={tw('gap-0.5 p-2')}>
        {tabs.map((tab) => (
          <Touchable
            key={tab.href}
            role="link"
            {...currentState(tab === open)}
            onPress={() => go(tab.href)}
            style={tw(
              'flex-row items-center gap-3 rounded-lg px-3',
              tab === open && 'bg-accent-soft',
            )}
            dims={tab === open}
          >
            <Icon name={tab.icon} size={18} color={tab === open ? 'link' : 'muted'} />
            <Text variant="strong" color={tab === open ? 'link' : 'ink'}>
              {tab.label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
      <View style={tw('border-t border-line px-5 py-3')}>
        <Text variant="label" numberOfLines={1}>
          {user.displayName ?? user.email}
        </Text>
        <Text variant="small" color="muted">
          {ROLE_LABELS[org.role]}
        </Text>
      </View>
    </View>
  );
}
