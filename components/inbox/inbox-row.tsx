import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Badge,
  Chip,
  ChipRow,
  formatAge,
  Icon,
  Text,
  Touchable,
  useTheme,
  type IconName,
} from '@/components/ui';
import type { InboxItem, InboxKind } from '@/lib/contract/notifications';

const ICONS: Record<InboxKind, IconName> = {
  zero_day: 'zap',
  zero_day_match: 'alert-fill',
  kev_added: 'shield',
  first_sync: 'plug',
  digest: 'calendar',
};

const MOST_CHIPS = 6;

export function InboxRow({ item, onRead }: { item: InboxItem; onRead: () => void }): ReactNode {
  const { tw } = useTheme();
  const { kind, title, body, cveIds, createdAt, read } = item;
  const several = cveIds.length > 1;

  function open(cveId: string | null): void {
    if (!read) onRead();
    router.push(cveId ? `/cve/${cveId}` : '/feed');
  }

  return (
    <View>
      <Touchable
        role="link"
        onPress={() => open(item.cveId)}
        flush
        style={tw('flex-row gap-3 px-4 pt-3', several ? 'pb-1' : 'pb-3')}
      >
        <View style={tw('w-5 pt-0.5')}>
          <Icon name={ICONS[kind]} color={read ? 'muted' : 'ink'} />
        </View>
        <View style={tw('flex-1 gap-0.5')}>
          <Text variant={read ? 'body' : 'strong'}>{title}</Text>
          <Text variant="small" color="muted">
            {body}
          </Text>
          <View style={tw('flex-row flex-wrap items-center gap-x-2 pt-0.5')}>
            {!read && <Badge label="Unread" tone="info" />}
            <Text variant="small" color="muted">
              {formatAge(createdAt)}
            </Text>
          </View>
        </View>
      </Touchable>
      {several && (
        <View style={tw('pb-1 pl-12 pr-4')}>
          <ChipRow wrap label="CVEs in this alert">
            {cveIds.slice(0, MOST_CHIPS).map((cveId) => (
              <Chip key={cveId} label={cveId} onPress={() => open(cveId)} />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}
