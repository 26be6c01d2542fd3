import type { ReactNode } from 'react';
import { View } from 'react-native';
import { failedWith, failureText } from '@/services/client/failure';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useTheme } from './theme';

type Props = {
  icon: IconName;
  title: string;
  /** What to do next. */
  text?: string;
  /** Buttons. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, text, children }: Props): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw('items-center gap-1 px-6 py-12')}>
      <View style={tw('mb-3 h-12 w-12 items-center justify-center rounded-xl bg-sunken')}>
        <Icon name={icon} size={22} />
      </View>
      <Text variant="heading" level={2} style={tw('text-center')}>
        {title}
      </Text>
      {text ? (
        <Text color="muted" style={tw('max-w-80 text-center')}>
          {text}
        </Text>
      ) : null}
      {children ? <View style={tw('mt-4 gap-2')}>{children}</View> : null}
    </View>
  );
}

export function AdminsOnly(): ReactNode {
  return (
    <EmptyState
      icon="lock"
      title="Admins only"
      text="Your role in this organization does not include this. An Admin can change it."
    />
  );
}

/** Why there is nothing to show, with a way to try again where that can help. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  if (failedWith(error, 'forbidden')) return <AdminsOnly />;
  if (failedWith(error, 'not_found')) {
    return <EmptyState icon="search" title="Not found" text={failureText(error)} />;
  }
  const offline = failedWith(error, 'offline');
  return (
    <EmptyState
      icon={offline ? 'cloud-offline' : 'alert'}
      title={offline ? 'Not available offline' : 'This did not load'}
      text={failureText(error)}
    >
      <Button label="Try again" icon="sync" onPress={() => onRetry()} />
    </EmptyState>
  );
}
