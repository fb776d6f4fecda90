import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from './ActionChoices.styles';
import type { ActionChoice } from './types';
import { Icon, SpringPressable, Text } from '../shared';

interface ActionChoicesProps {
  label: string;
  choices: ActionChoice[];
  selectedId: string | undefined;
  onSelect: (choiceId: string) => void;
  disabled: boolean;
}

export function ActionChoices({
  label,
  choices,
  selectedId,
  onSelect,
  disabled,
}: ActionChoicesProps): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.choices}>
      {choices.map((choice) => {
        const isSelected = choice.id === selectedId;
        const subtitle = [choice.detail, choice.phoneNumber].filter(Boolean).join(' · ');

        return (
          <SpringPressable
            key={choice.id}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onSelect(choice.id)}
            style={[styles.choice, isSelected && styles.selectedChoice]}
          >
            <View style={styles.labels}>
              <Text weight="medium">{choice.label}</Text>
              {subtitle ? (
                <Text variant="bodySmall" color="textSecondary">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <Icon
              name={isSelected ? 'check-circle' : 'circle'}
              size={22}
              color={isSelected ? 'accentText' : 'textPlaceholder'}
            />
          </SpringPressable>
        );
      })}
    </View>
  );
}
