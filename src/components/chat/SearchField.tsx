import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useStyles } from './SearchField.styles';
import { MAX_TITLE_LENGTH } from '../../services/chat/conversations';
import { useTheme } from '../../theme';
import { Icon, IconButton } from '../shared';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.pill}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={t('list.search')}
        placeholder={t('list.search')}
        placeholderTextColor={colors.textPlaceholder}
        cursorColor={colors.accent}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_TITLE_LENGTH}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="x"
          iconSize={18}
          color="textSecondary"
          label={t('list.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
