import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { OrgLogo } from '@/components/orgs/org-logo';
import { Button, ConfirmDialog, FailureBanner, Section, Text, useTheme } from '@/components/ui';
import { useChooseLogo, useRemoveLogo } from '@/hooks/branding';
import { useOrg } from '@/hooks/org';

export function LogoSection(): ReactNode {
  const { tw } = useTheme();
  const org = useOrg();
  const choose = useChooseLogo();
  const remove = useRemoveLogo();
  const [removing, setRemoving] = useState(false);
  return (
    <Section padded title="Logo">
      <View style={tw('flex-row items-center gap-4')}>
        <OrgLogo org={org} size={72} />
        <Text variant="small" color="muted" style={tw('flex-1')}>
          A PNG or JPEG of 1 MB or less. It is shown in the header, the switcher and the report.
        </Text>
      </View>
      <FailureBanner error={choose.error} />
      <View style={tw('flex-row flex-wrap gap-3')}>
        <Button
          needsServer
          icon="upload"
          label={org.logoUrl ? 'Replace logo' : 'Upload logo'}
          busy={choose.isPending}
          onPress={() => choose.mutate()}
          style={tw('grow')}
        />
        {org.logoUrl ? (
          <Button
            needsServer
            variant="danger"
            label="Remove"
            onPress={() => setRemoving(true)}
            style={tw('grow')}
          />
        ) : null}
      </View>
      {removing && (
        <ConfirmDialog
          danger
          title="Remove the logo?"
          text="The organization’s initial takes its place."
          action="Remove logo"
          onConfirm={() => remove.mutateAsync({}).then(choose.reset)}
          onClose={() => setRemoving(false)}
        />
      )}
    </Section>
  );
}
