import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCommit } from '@/components/commit/useCommit';
import { HibernationCard } from '@/components/reminders/HibernationCard';
import { LeadDaysCard } from '@/components/reminders/LeadDaysCard';
import { NotificationPreview } from '@/components/reminders/NotificationPreview';
import { PermissionBanner } from '@/components/reminders/PermissionBanner';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { SwitchRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/state/hooks';
import { selectAccess, selectSettings } from '@/state/selectors';
import { updateSettings } from '@/state/settingsThunks';

function LockScreenSection(): ReactElement {
  const { commit, errorMessage } = useCommit();
  const { showZonesInReminders } = useAppSelector(selectSettings);
  return (
    <Section title="On your lock screen">
      <RowGroup>
        <SwitchRow
          icon="eye-outline"
          title="Show zone names"
          subtitle="Others nearby could see them"
          isOn={showZonesInReminders}
          onChange={(isOn) => commit(updateSettings({ showZonesInReminders: isOn }))}
        />
      </RowGroup>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <NotificationPreview />
    </Section>
  );
}

function ReminderOptions(): ReactElement {
  const { notifications } = useServices();
  const { reminderLimit } = useAppSelector(selectAccess);
  return (
    <>
      <PermissionBanner />
      <Section title="Remind me">
        <LeadDaysCard />
      </Section>
      <LockScreenSection />
      {reminderLimit !== null && (
        <Banner
          icon="lock-closed-outline"
          title="One reminder at a time"
          message="The free plan sets your soonest reminder. Open Evenfall after it arrives to set the next."
          action={{ label: 'Get every reminder', onPress: () => router.navigate('/paywall') }}
        />
      )}
      {notifications.canHibernate && <HibernationCard />}
    </>
  );
}

export default function RemindersScreen(): ReactElement {
  const { commit, errorMessage } = useCommit();
  const { remindersEnabled } = useAppSelector(selectSettings);
  return (
    <Screen hasTextFields header={<StackHeader title="Reminders" />}>
      <RowGroup>
        <SwitchRow
          icon="notifications-outline"
          title="Wear-off reminders"
          subtitle="Rebook before results fade"
          isOn={remindersEnabled}
          onChange={(isOn) => commit(updateSettings({ remindersEnabled: isOn }))}
        />
      </RowGroup>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      {remindersEnabled ? (
        <ReminderOptions />
      ) : (
        <EmptyState
          icon="notifications-off-outline"
          title="Reminders are off"
          message="Your countdowns keep running on Home. Turn reminders on to hear before a zone wears off."
        />
      )}
    </Screen>
  );
}
