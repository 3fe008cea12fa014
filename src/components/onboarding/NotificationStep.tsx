import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { ZoneAppearance } from '@/constants/faceMapStyles';
import { useAppDispatch } from '@/state/hooks';
import { requestNotificationPermission } from '@/state/notificationsSlice';
import type { ZoneId } from '@/types/zone';

import { OnboardingPage } from './OnboardingPage';

const ILLUSTRATED_ZONES = new Map<ZoneId, ZoneAppearance>([
  ['forehead', 'fading'],
  ['glabella', 'fading'],
  ['cheekL', 'fresh'],
  ['cheekR', 'fresh'],
]);

export function NotificationStep({ onDone }: { onDone(): void }): ReactElement {
  const dispatch = useAppDispatch();

  async function allowNotifications(): Promise<void> {
    await dispatch(requestNotificationPermission());
    onDone();
  }

  return (
    <OnboardingPage
      view="front"
      appearances={ILLUSTRATED_ZONES}
      overline="Reminders"
      title={'Rebook before\nresults fade'}
      message="Get a quiet reminder before a zone wears off."
      actions={
        <>
          <Button label="Allow notifications" onPress={allowNotifications} />
          <Button label="Not now" variant="plain" onPress={onDone} />
        </>
      }
    >
      <RowGroup>
        <ListRow
          icon="eye-off-outline"
          title="Discreet by default"
          subtitle="Your lock screen never says what you had."
        />
      </RowGroup>
    </OnboardingPage>
  );
}
