import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** From iOS 26 a swipe anywhere goes back, which would take over dragging on an image. */
export function EdgeOnlyBackGesture(): ReactElement {
  return <Stack.Screen options={{ fullScreenGestureEnabled: false }} />;
}
