import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useStyles } from './Card.styles';
import { Text } from './Text';

interface CardProps {
  title?: string;
  /** Pass `false` around rows, which have their own padding. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, isPadded = true, style, children }: CardProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.card, isPadded && styles.padded, style]}>
      {title ? (
        <Text role="heading" weight="semiBold" style={!isPadded && styles.titleAboveRows}>
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
