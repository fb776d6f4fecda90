import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './BarHeader.styles';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { MAX_HEADER_FONT_SCALE } from '../../theme';

const LEADING_ICONS = { back: 'chevron-left', close: 'x' } as const;

export interface BarHeaderProps {
  title?: string;
  leading?: keyof typeof LEADING_ICONS;
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  trailing?: ReactNode;
  /** Replaces the centred title. */
  children?: ReactNode;
}

export function BarHeader({
  title,
  leading = 'back',
  onLeadingPress,
  trailing,
  children,
}: BarHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <View style={styles.bar}>
      <IconButton
        icon={LEADING_ICONS[leading]}
        iconSize={24}
        label={t(leading)}
        onPress={onLeadingPress ?? (() => navigation.goBack())}
      />
      <View style={styles.center}>
        {children}
        {!children && title !== undefined && (
          <Text
            role="heading"
            variant="subtitle"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}
