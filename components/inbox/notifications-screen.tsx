import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';
import { QueryView, Section, SwitchRow } from '@/components/ui';
import { useOffline } from '@/hooks/connection';
import { useNotificationPrefs, useSetNotificationPrefs } from '@/hooks/inbox';
import { useOrg } from '@/hooks/org';
import { PermissionBanner } from './permission-banner';

export function NotificationsScreen(): ReactNode {
  const org = useOrg();
  const offline = useOffline();
  const query = useNotificationPrefs();
  const { mutate, isPending, variables } = useSetNotificationPrefs();
  const toggles = [
    ['zeroDay', 'Zero-day alerts', 'A new zero-day, and one that matches your assets'],
    ['kevAdded', 'KEV additions', 'A CVE joins CISA’s known exploited catalog'],
    ['weeklyDigest', 'Weekly digest', `Monday 08:00, ${org.timeZone}`],
  ] as const;
  return (
    <Screen title="Notifications" query={query}>
      <PermissionBanner />
      <QueryView query={query}>
        {(prefs) => (
          <Section
            title={`Your alerts in ${org.name}`}
            footer={
              prefs.emailed
                ? 'Alerts reach the inbox and your e-mail.'
                : 'This server sends no e-mail, so nothing reaches you while the app is closed.'
            }
          >
            {toggles.map(([name, label, detail]) => (
              <SwitchRow
                key={name}
                label={label}
                detail={detail}
                disabled={offline}
                value={(isPending ? variables.body?.[name] : undefined) ?? prefs[name]}
                onChange={(value) => mutate({ body: { [name]: value } })}
              />
            ))}
          </Section>
        )}
      </QueryView>
    </Screen>
  );
}
