import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { useHasPasscode } from '@/components/appLock/useHasPasscode';
import { verifyOwner } from '@/components/appLock/verifyOwner';
import { useCommit } from '@/components/commit/useCommit';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { StackHeader } from '@/components/ui/Header';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenIntro } from '@/components/ui/ScreenIntro';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/state/hooks';
import { selectSettings } from '@/state/selectors';
import { updateSettings } from '@/state/settingsThunks';

const PLATFORM_TEXTS =
  Platform.OS === 'ios'
    ? {
        methods: 'Face ID, Touch ID or your passcode',
        appSwitcher: 'A cover replaces whatever you had open.',
      }
    : {
        methods: 'your fingerprint, face or screen lock',
        appSwitcher: 'Screenshots of Evenfall are blocked too.',
      };

export default function AppLockScreen(): ReactElement {
  const { authenticator } = useServices();
  const isEnabled = useAppSelector((state) => selectSettings(state).appLockEnabled);
  const hasPasscode = useHasPasscode();
  const { commit, errorMessage } = useCommit();
  const [isRefused, setIsRefused] = useState(false);
  const failureMessage = isRefused
    ? `Your phone didn’t confirm it’s you, so app lock is still ${isEnabled ? 'on' : 'off'}.`
    : errorMessage;

  async function changeAppLock(appLockEnabled: boolean): Promise<void> {
    // Turning the lock on needs a passed prompt, which proves that the user can get back in.
    const isOwner = await (appLockEnabled
      ? authenticator.authenticate()
      : verifyOwner(authenticator));
    setIsRefused(!isOwner);
    if (isOwner) await commit(updateSettings({ appLockEnabled }));
  }

  return (
    <Screen hasHero header={<StackHeader title="App lock" />}>
      <ScreenIntro
        icon={isEnabled ? 'lock-closed-outline' : 'lock-open-outline'}
        title="For your eyes only"
        message={`Open Evenfall with ${PLATFORM_TEXTS.methods}.`}
      />
      <RowGroup>
        <SwitchRow
          title="Lock Evenfall"
          isOn={isEnabled}
          disabled={!hasPasscode && !isEnabled}
          onChange={changeAppLock}
        />
      </RowGroup>
      {failureMessage && (
        <Banner tone="danger" icon="alert-circle-outline" message={failureMessage} />
      )}
      {!hasPasscode && (
        <Banner
          tone="fading"
          icon="key-outline"
          title="This phone has no passcode"
          message={
            isEnabled
              ? 'Evenfall opens without asking until you set one in your phone’s settings.'
              : 'Set one in your phone’s settings, then turn on app lock here.'
          }
        />
      )}
      <Section title="While it’s on">
        <RowGroup>
          <ListRow
            icon="timer-outline"
            title="Locks after a minute away"
            subtitle="And each time Evenfall starts."
          />
          <ListRow
            icon="eye-off-outline"
            title="Hidden in the app switcher"
            subtitle={PLATFORM_TEXTS.appSwitcher}
          />
          <ListRow
            icon="apps-outline"
            title="Discreet widgets"
            subtitle="They count down without naming a zone."
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
