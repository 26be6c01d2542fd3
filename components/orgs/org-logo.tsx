import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { Text, useTheme } from '@/components/ui';
import { initialOf } from '@/components/ui/avatar';
import { useOrgLogo } from '@/hooks/account';
import type { Organization } from '@/lib/contract/orgs';
import { textOn } from '@/lib/domain/contrast';

type Props = { org: Pick<Organization, 'name' | 'logoUrl' | 'accent'>; size?: number };

/** The logo, or else the initial on the accent. A logo sits on white, as its makers expect. */
export function OrgLogo({ org, size = 28 }: Props): ReactNode {
  const { tw } = useTheme();
  const uri = useOrgLogo(org);
  const box = { width: size, height: size, borderRadius: size / 4 };
  return (
    <View
      aria-hidden
      style={[
        tw('items-center justify-center overflow-hidden border border-line'),
        box,
        { backgroundColor: uri ? 'white' : org.accent },
      ]}
    >
      {uri ? (
        <Image source={{ uri }} resizeMode="contain" style={tw('h-full w-full')} />
      ) : (
        <Text
          variant="heading"
          allowFontScaling={false}
          style={{ color: textOn(org.accent), fontSize: size / 2, lineHeight: size - 2 }}
        >
          {initialOf(org.name)}
        </Text>
      )}
    </View>
  );
}
