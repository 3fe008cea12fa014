import { router } from 'expo-router';

/** Goes to Home when a deep link opened the screen with no history behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
