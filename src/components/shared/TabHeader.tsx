import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { useStyles } from './TabHeader.styles';
import { Text } from './Text';
import { MAX_HEADER_FONT_SCALE } from '../../theme';
import type { IconName, LabeledAction } from '../../types/controls';

interface TabHeaderProps {
  title: string;
  action?: LabeledAction & { icon: IconName };
}

export function TabHeader({ title, action }: TabHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="largeTitle"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {action && <IconButton {...action} variant="tinted" iconSize={20} />}
      <IconButton
        icon="user"
        iconSize={20}
        label={t('settings')}
        variant="surface"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}
