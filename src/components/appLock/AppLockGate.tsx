import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState, Keyboard, StyleSheet, View } from 'react-native';

import { SheetsHiddenContext } from '@/components/ui/Sheet';
import { hasLockTimeoutElapsed } from '@/engine/appLock';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/state/hooks';
import { selectSettings } from '@/state/selectors';

import { AppCover } from './AppCover';
import { LockScreen } from './LockScreen';

type LockStatus = 'lockedAtLaunch' | 'lockedAfterTimeout' | 'unlocked';

/**
 * `children` mount at the first unlock. After that they stay mounted, so that drafts survive a
 * lock, and are hidden from sight, touch and screen readers.
 */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const { authenticator, system } = useServices();
  const isEnabled = useAppSelector((state) => selectSettings(state).appLockEnabled);
  const [lockStatus, setLockStatus] = useState<LockStatus>(
    isEnabled ? 'lockedAtLaunch' : 'unlocked',
  );
  const [appStatus, setAppStatus] = useState(AppState.currentState);
  const isInForeground = appStatus !== 'background' && appStatus !== 'inactive';
  const isLocked = lockStatus !== 'unlocked';
  const isHidden = isLocked || (isEnabled && !isInForeground);

  // A passive effect could subscribe after the launch's change to 'active', and leave the cover up.
  useLayoutEffect(() => {
    // A prompt can succeed after the app has entered the background, which starts the timeout.
    let backgroundedAt = AppState.currentState === 'background' ? system.getNow() : null;
    // One listener sets both states, so that no render falls between the cover and the lock.
    const subscription = AppState.addEventListener('change', (nextStatus) => {
      setAppStatus(nextStatus);
      // Android's passcode prompt sends a locked app to the background, which must not count.
      if (!isEnabled || isLocked) return;
      if (nextStatus === 'background') backgroundedAt ??= system.getNow();
      if (nextStatus !== 'active' || !backgroundedAt) return;
      if (hasLockTimeoutElapsed(backgroundedAt, system.getNow())) {
        setLockStatus('lockedAfterTimeout');
      }
      backgroundedAt = null;
    });
    return () => subscription.remove();
  }, [isEnabled, isLocked, system]);

  useEffect(() => {
    if (!isEnabled) return;
    authenticator.setScreenProtection(true);
    return () => void authenticator.setScreenProtection(false);
  }, [isEnabled, authenticator]);

  // The keyboard is drawn above the cover, and its suggestions repeat what was typed.
  useEffect(() => {
    if (isHidden) Keyboard.dismiss();
  }, [isHidden]);

  return (
    <>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.content, isHidden && styles.hidden]}
      >
        <SheetsHiddenContext value={isHidden}>
          {lockStatus !== 'lockedAtLaunch' && children}
        </SheetsHiddenContext>
      </View>
      {isLocked && (
        <LockScreen canPrompt={isInForeground} onUnlocked={() => setLockStatus('unlocked')} />
      )}
      {isHidden && !isLocked && <AppCover />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
