import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { domainField } from '@/components/orgs/domain-field';
import {
  Button,
  DiscardGuard,
  FailureBanner,
  FormField,
  Section,
  Select,
  VERBATIM,
} from '@/components/ui';
import { useCan, useScope } from '@/hooks/org';
import { useUpdateOrg } from '@/hooks/org-admin';
import { updateOrg, type Organization } from '@/lib/contract/orgs';
import type { Sent } from '@/lib/contract/route';

function valuesOf({ name, domain, timeZone }: Organization): Sent<typeof updateOrg, 'body'> {
  return { name, domain: domain ?? '', timeZone };
}

/** Hermes cannot list the time zones, so on a phone one is typed. */
const ZONES = Intl.supportedValuesOf?.('timeZone') as string[] | undefined;
const ZONE_FIELD = {
  label: 'Time zone',
  hint: 'The weekly digest goes out on Monday at 08:00 in this zone.',
};

export function OrganizationForm(): ReactNode {
  const { user, org } = useScope();
  const owner = useCan('owner');
  const update = useUpdateOrg();
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(updateOrg.body),
    defaultValues: valuesOf(org),
  });
  const { isDirty, dirtyFields } = formState;

  // Only what was changed is sent: an Admin may not set the domain, and another may be editing too.
  const submit = handleSubmit((fields) => {
    const body = Object.fromEntries(Object.entries(fields).filter(([name]) => name in dirtyFields));
    update.mutate({ body }, { onSuccess: (saved) => reset(valuesOf(saved)) });
  });

  return (
    <Section padded>
      <DiscardGuard when={isDirty} />
      <FormField control={control} name="name" label="Organization name" autoCapitalize="words" />
      <FormField
        {...VERBATIM}
        {...(owner
          ? domainField(user.email)
          : { readOnly: true, hint: 'Only the Owner sets this.' })}
        control={control}
        name="domain"
        label="Auto-join domain"
      />
      {ZONES ? (
        <Controller
          control={control}
          name="timeZone"
          render={({ field }) => (
            <Select
              {...ZONE_FIELD}
              value={field.value}
              onChange={field.onChange}
              options={[...new Set([org.timeZone, 'UTC', ...ZONES])].map((value) => ({
                value,
                label: value.replaceAll('_', ' '),
              }))}
            />
          )}
        />
      ) : (
        <FormField {...VERBATIM} {...ZONE_FIELD} control={control} name="timeZone" />
      )}
      <FailureBanner error={update.error} />
      <Button
        needsServer
        variant="primary"
        label="Save"
        busy={update.isPending}
        disabled={!isDirty}
        onPress={submit}
      />
    </Section>
  );
}
