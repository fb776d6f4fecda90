import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  confirm: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  toggle: () => Haptics.selectionAsync(),
  listen: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  failure: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  HAPTIC_EFFECTS[effect]().catch((error: unknown) => {
    console.warn(`Haptic effect "${effect}" failed`, error);
  });
}
