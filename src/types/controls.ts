import type Feather from '@expo/vector-icons/Feather';

export type IconName = keyof typeof Feather.glyphMap;

export interface LabeledAction {
  label: string;
  onPress: () => void;
}
