import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, plural, Text, useTheme, type Colour, type IconName } from '@/components/ui';
import type { Integration, ModuleStatus } from '@/lib/contract/integrations';

const LOOKS: Record<ModuleStatus, { word: string; icon: IconName; color: Colour }> = {
  ok: { word: 'OK', icon: 'check', color: 'ok' },
  pending: { word: 'Waiting', icon: 'clock', color: 'muted' },
  unavailable: { word: 'Unavailable', icon: 'circle-slash', color: 'danger' },
  failing: { word: 'Failing', icon: 'alert', color: 'danger' },
};

/** What the last test or sync found for each part of the tool. */
export function Modules({ card: { modules, lastError } }: { card: Integration }): ReactNode {
  const { tw } = useTheme();
  return (
    <View role="list" style={tw('gap-2')}>
      {modules.map(({ id, label, status, error, rejected }) => {
        const { word, icon, color } = LOOKS[status];
        // The card has the error of the whole already.
        const notes = [
          error !== lastError && error,
          rejected > 0 && `${plural(rejected, 'record')} could not be read`,
        ].filter(Boolean);
        return (
          <View key={id} role="listitem" style={tw('flex-row gap-2')}>
            <View style={tw('w-4 pt-0.5')}>
              <Icon name={icon} size={14} color={color} />
            </View>
            <View style={tw('flex-1')}>
              <View style={tw('flex-row flex-wrap justify-between gap-x-3')}>
                <Text variant="small">{label}</Text>
                <Text variant="label" color={color}>
                  {word}
                </Text>
              </View>
              {notes.length > 0 && (
                <Text selectable variant="small" color="muted">
                  {notes.join('\n')}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}
