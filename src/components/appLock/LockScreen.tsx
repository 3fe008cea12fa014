import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/services/ServicesContext';

import { AppCover } from './AppCover';
import { verifyOwner } from './verifyOwner';

interface LockScreenProps {
  /** The system cancels a prompt that starts outside the foreground. */
  canPrompt: boolean;
  onUnlocked(): void;
}

function exitApp(): boolean {
  BackHandler.exitApp();
  return true;
}

export function LockScreen({ canPrompt, onUnlocked }: LockScreenProps): ReactElement {
  const { authenticator } = useServices();
  const hasPrompted = useRef(false);

  async function unlockApp(): Promise<void> {
    if (await verifyOwner(authenticator)) onUnlocked();
  }

  // The prompt itself leaves the foreground, so prompting on every return would loop.
  const promptOnce = useEffectEvent(() => {
    if (hasPrompted.current) return;
    hasPrompted.current = true;
    unlockApp();
  });

  useEffect(() => {
    if (canPrompt) promptOnce();
  }, [canPrompt]);

  // Android's back button would otherwise navigate the hidden routes.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', exitApp);
    return () => subscription.remove();
  }, []);

  return (
    <AppCover>
      <Text tone="subtle" align="center">
        Your log is locked
      </Text>
      <Button label="Unlock" icon="lock-open-outline" onPress={unlockApp} />
    </AppCover>
  );
}
