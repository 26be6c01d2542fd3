import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { LABELS } from '@/components/findings/labels';
import {
  Button,
  Chip,
  ChipRow,
  ConfirmDialog,
  FailureBanner,
  FormField,
  Labelled,
  Sheet,
  Text,
  useTheme,
} from '@/components/ui';
import { setFindingStatus, type StatusChange } from '@/lib/contract/findings';
import { FINDING_STATUSES, type FindingStatus } from '@/lib/domain/vocabulary';

const MEANINGS: Record<FindingStatus, string> = {
  open: 'Nobody has taken it on yet.',
  in_progress: 'Someone is working on the fix.',
  resolved: 'It reopens if the tool still reports it a day later.',
  accepted: 'The risk is accepted. It still counts as in your environment.',
};

type Props = {
  title: string;
  /** What the change reaches. */
  text?: string;
  current?: FindingStatus;
  /** The sheet closes when this resolves, and shows the reason when it rejects. */
  onSave: (change: StatusChange) => Promise<unknown>;
  onClose: () => void;
};

export function StatusSheet({ title, text, current, onSave, onClose }: Props): ReactNode {
  const { tw } = useTheme();
  const [error, setError] = useState<unknown>();
  const [leaving, setLeaving] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(setFindingStatus.body),
    defaultValues: { status: current, note: '' },
  });
  const { field: status } = useController({ control, name: 'status' });
  const { isDirty, dirtyFields, isSubmitting } = formState;
  const submit = handleSubmit((change) => onSave(change).then(onClose, setError));

  return (
    <Sheet title={title} onClose={dirtyFields.note ? () => setLeaving(true) : onClose}>
      {text ? <Text color="muted">{text}</Text> : null}
      <Labelled label="Status" hint={status.value && MEANINGS[status.value]}>
        <ChipRow wrap label="Status">
          {FINDING_STATUSES.map((value) => (
            <Chip
              key={value}
              label={LABELS[value]}
              selected={value === status.value}
              onPress={() => status.onChange(value)}
            />
          ))}
        </ChipRow>
      </Labelled>
      <FormField
        multiline
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="A ticket, an owner or the reason"
        textAlignVertical="top"
        style={tw('min-h-20')}
      />
      <FailureBanner error={error} />
      <Button
        needsServer
        variant="primary"
        label="Save status"
        busy={isSubmitting}
        disabled={!status.value || !isDirty}
        onPress={submit}
      />
      {leaving && (
        <ConfirmDialog
          danger
          title="Discard your note?"
          text="What you typed has not been saved."
          action="Discard"
          onConfirm={onClose}
          onClose={() => setLeaving(false)}
        />
      )}
    </Sheet>
  );
}
