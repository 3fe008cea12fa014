import * as Haptics from 'expo-haptics';

// Haptics are optional feedback, so a device without a motor must not cause an unhandled rejection.
function ignoreError(): void {}

export function playSelectionHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreError);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
}
