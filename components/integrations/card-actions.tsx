import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, ConfirmDialog, IconButton, Row, Sheet, useTheme } from '@/components/ui';
import {
  TEST_TIMEOUT_MS,
  useEnableIntegration,
  useRemoveIntegration,
  useTestIntegration,
} from '@/hooks/integrations';
import type { Integration } from '@/lib/contract/integrations';
import { TOOL_LABELS } from '@/lib/domain/vocabulary';
import { announceTest } from './test-result';

/** For a tool that has credentials. */
export function CardActions({
  card,
  onEdit,
}: {
  card: Integration;
  onEdit: () => void;
}): ReactNode {
  const { tw } = useTheme();
  const [open, setOpen] = useState<'menu' | 'remove' | null>(null);
  const test = useTestIntegration();
  const enable = useEnableIntegration();
  const remove = useRemoveIntegration();
  const params = { tool: card.tool };
  const { vendor } = TOOL_LABELS[card.tool];
  const disabled = card.status === 'disabled';
  const close = (): void => setOpen(null);

  function setEnabled(enabled: boolean): void {
    close();
    enable.mutate({ params, body: { enabled } });
  }
  const runTest = (): void =>
    test.mutate({ params, timeoutMs: TEST_TIMEOUT_MS }, { onSuccess: announceTest });

  return (
    <View style={tw('flex-row flex-wrap gap-2')}>
      <Button
        needsServer
        label={disabled ? 'Enable' : 'Test'}
        busy={test.isPending || enable.isPending}
        onPress={disabled ? () => setEnabled(true) : runTest}
        style={tw('grow')}
      />
      <Button label="Edit" onPress={onEdit} style={tw('grow')} />
      <IconButton
        needsServer
        icon="kebab-horizontal"
        label={`More for ${vendor}`}
        onPress={() => setOpen('menu')}
        style={tw('border border-line')}
      />
      {open && (
        <Sheet flush title={vendor} onClose={close}>
          {!disabled && (
            <Row
              icon="circle-slash"
              title="Disable"
              detail="Stops syncing. Its findings stay, marked stale."
              onPress={() => setEnabled(false)}
            />
          )}
          <Row
            danger
            icon="trash"
            title="Remove"
            detail="Erases the credentials and closes its findings."
            onPress={() => setOpen('remove')}
          />
          {open === 'remove' && (
            <ConfirmDialog
              danger
              title={`Remove ${vendor}?`}
              text="Its credentials are erased. Its findings close as out of scope, and its assets are no longer checked against new CVEs."
              action="Remove"
              onConfirm={() => remove.mutateAsync({ params })}
              onClose={close}
            />
          )}
        </Sheet>
      )}
    </View>
  );
}
