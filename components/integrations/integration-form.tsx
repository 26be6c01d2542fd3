import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import {
  Badge,
  Button,
  DiscardGuard,
  FailureBanner,
  FormField,
  Labelled,
  Select,
  useTheme,
  VERBATIM,
} from '@/components/ui';
import { TEST_TIMEOUT_MS, useSaveIntegration } from '@/hooks/integrations';
import type { Integration } from '@/lib/contract/integrations';
import { INTEGRATIONS } from '@/lib/domain/integrations';
import { FilterFields } from './filter-fields';
import { masked, settingsOf, settingsSchema } from './settings-form';

type Props = { card: Integration; onSaved: (card: Integration) => void; onCancel: () => void };

export function IntegrationForm({ card, onSaved, onCancel }: Props): ReactNode {
  const { tw } = useTheme();
  const { tool } = card;
  const { fields, regions, help, permissions } = INTEGRATIONS[tool];
  const saved = card.status !== 'unconfigured';
  const save = useSaveIntegration();
  const { control, handleSubmit, formState, reset, getValues } = useForm({
    resolver: zodResolver(settingsSchema(card)),
    defaultValues: settingsOf(card),
  });

  const submit = handleSubmit(({ credentials, ...rest }) => {
    if (save.isPending) return;
    const body = { ...rest, ...(Object.keys(credentials).length > 0 && { credentials }) };
    const onSuccess = (result: Integration): void => {
      reset(getValues());
      onSaved(result);
    };
    save.mutate({ params: { tool }, body, timeoutMs: TEST_TIMEOUT_MS }, { onSuccess });
  });

  return (
    <View style={tw('gap-4')}>
      <DiscardGuard when={formState.isDirty} />
      <Labelled label="Permissions to grant" hint={help}>
        <View style={tw('flex-row flex-wrap gap-1.5')}>
          {permissions.map((permission) => (
            <Badge key={permission} label={permission} />
          ))}
        </View>
      </Labelled>
      {fields.map(({ name, label, secret }) => (
        <FormField
          {...VERBATIM}
          key={name}
          control={control}
          name={`credentials.${name}`}
          label={label}
          secureTextEntry={secret}
          autoComplete="off"
          placeholder={saved ? `${masked(card, name)} (leave empty to keep)` : undefined}
          onSubmitEditing={submit}
        />
      ))}
      <Controller
        control={control}
        name="region"
        render={({ field, fieldState }) => (
          <Select
            label="Region"
            options={regions.map((value) => ({ value, label: value }))}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="filters"
        render={({ field, fieldState }) => (
          <FilterFields
            tool={tool}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FailureBanner error={save.error} />
      <View style={tw('flex-row flex-wrap gap-3')}>
        <Button label="Cancel" disabled={save.isPending} onPress={onCancel} />
        <Button
          needsServer
          variant="primary"
          label={card.status === 'disabled' ? 'Save, enable and test' : 'Save and test'}
          busy={save.isPending}
          onPress={submit}
          style={tw('grow')}
        />
      </View>
    </View>
  );
}
