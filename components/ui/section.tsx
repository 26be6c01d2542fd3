import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';

export function Divider(): ReactNode {
  const { tw } = useTheme();
  return <View style={tw('h-px bg-line')} />;
}

/** A bordered surface with padding, and a gap between its children. */
export function Card({ style, ...rest }: ViewProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View {...rest} style={[tw('gap-3 rounded-xl border border-line bg-surface p-4'), style]} />
  );
}

type Props = {
  title?: string;
  /** Shown at the right of the title. */
  aside?: ReactNode;
  footer?: string;
  /** For free content. Otherwise the children are rows, with a line between them. */
  padded?: boolean;
  children: ReactNode;
};

export function Section({ title, aside, footer, padded, children }: Props): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw('gap-2')}>
      {title ? (
        <View style={tw('flex-row items-center justify-between gap-3 px-1')}>
          <Text variant="label" color="muted" level={2} style={tw('shrink')}>
            {title}
          </Text>
          {aside}
        </View>
      ) : null}
      {padded ? (
        <Card>{children}</Card>
      ) : (
        <Card style={tw('gap-0 overflow-hidden p-0')}>
          {Children.map(Children.toArray(children), (child, index) => (
            <Fragment>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))}
        </Card>
      )}
      {footer ? (
        <Text variant="small" color="muted" style={tw('px-1')}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}
