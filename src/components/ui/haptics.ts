import * as Haptics from 'expo-haptics';

// Haptics are optional feedback, so a device without a motor must not cause an unhandled rejection.

export function playSelectionHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(() => undefined);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => undefined);
}
