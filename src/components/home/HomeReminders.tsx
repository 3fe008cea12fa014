import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { useCommit } from '@/components/commit/useCommit';
import { HibernationCard } from '@/components/reminders/HibernationCard';
import { PermissionBanner } from '@/components/reminders/PermissionBanner';
import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { formatCount, formatShortDate } from '@/engine/format';
import { formatReminderTitle, hasDistantReminder, type ReminderGroup } from '@/engine/reminders';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/state/hooks';
import { selectReminderGroups, selectReminders } from '@/state/reminderSelectors';
import { selectLocale, selectSettings, selectToday } from '@/state/selectors';
import { dismissHibernationNotice } from '@/state/settingsThunks';

function ReminderRow({ group }: { group: ReminderGroup }): ReactElement {
  const locale = useAppSelector(selectLocale);
  const today = useAppSelector(selectToday);
  const [{ zoneId, state, fireDate, wearOffDate }] = group;
  const rowProps = {
    title: formatReminderTitle(group),
    onPress: () => router.navigate(`/zone/${zoneId}`),
  };

  if (state === 'scheduled') {
    const dateText = fireDate === today ? 'Today' : formatShortDate(fireDate, locale, today);
    return <ListRow icon="notifications-outline" value={dateText} {...rowProps} />;
  }
  const dateText = wearOffDate === today ? 'today' : formatShortDate(wearOffDate, locale, today);
  return (
    <ListRow
      icon="notifications"
      subtitle={`Wears off ${dateText}`}
      accessory={<Badge label="Due" tone="fading" />}
      {...rowProps}
    />
  );
}

/** Due reminders, then upcoming ones. They are listed whether or not notifications are allowed. */
export function HomeReminders(): ReactNode {
  const groups = useAppSelector(selectReminderGroups);
  if (groups.length === 0) return null;
  const activeGroups = groups.filter(([{ state }]) => state !== 'cancelled');
  const lockedCount = groups.length - activeGroups.length;

  return (
    <Section title="Reminders">
      <RowGroup>
        {activeGroups.map((group) => (
          <ReminderRow key={group[0].fireDate} group={group} />
        ))}
        {lockedCount > 0 && (
          <ListRow
            icon="lock-closed-outline"
            title={formatCount(lockedCount, 'later reminder')}
            accessory={<Badge label="Premium" />}
            onPress={() => router.navigate('/paywall')}
          />
        )}
      </RowGroup>
    </Section>
  );
}

/** Explains why a reminder might not arrive as a notification. */
export function ReminderNotices(): ReactNode {
  const { notifications } = useServices();
  const { commit, errorMessage } = useCommit();
  const { remindersEnabled, hibernationNoticeSeenAt } = useAppSelector(selectSettings);
  const permission = useAppSelector((state) => state.notifications.permission);
  const reminders = useAppSelector(selectReminders);
  const today = useAppSelector(selectToday);

  if (!remindersEnabled) return null;
  // After "Not now", the request is offered again only once there is a reminder to deliver.
  if (permission === 'undetermined' && reminders.length === 0) return null;
  if (permission !== 'granted') return <PermissionBanner />;

  const isHibernationUnexplained = notifications.canHibernate && hibernationNoticeSeenAt === null;
  if (!isHibernationUnexplained || !hasDistantReminder(reminders, today)) return null;
  return (
    <HibernationCard
      onDismiss={() => commit(dismissHibernationNotice())}
      errorMessage={errorMessage}
    />
  );
}
