import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { toCalendarDate } from '@/engine/calendarDate';
import { formatShortDate } from '@/engine/format';
import { useAppSelector } from '@/state/hooks';
import { selectAccess, selectLocale, selectSettings, selectToday } from '@/state/selectors';

interface ExportRowProps {
  icon: IconName;
  title: string;
  path: '/export/pdf' | '/export/csv';
}

function ExportRow({ icon, title, path }: ExportRowProps): ReactElement {
  const { canExport } = useAppSelector(selectAccess);
  return (
    <ListRow
      icon={icon}
      title={title}
      accessory={!canExport && <Badge label="Premium" />}
      onPress={() =>
        router.navigate(canExport ? path : { pathname: '/paywall', params: { next: path } })
      }
    />
  );
}

export function DataSection(): ReactElement {
  const { appLockEnabled, lastBackupAt } = useAppSelector(selectSettings);
  const locale = useAppSelector(selectLocale);
  const today = useAppSelector(selectToday);
  const backupText =
    lastBackupAt === null
      ? 'No backup yet'
      : `Last backup ${formatShortDate(toCalendarDate(new Date(lastBackupAt)), locale, today)}`;

  return (
    <Section title="Your data">
      <RowGroup>
        <ExportRow icon="document-text-outline" title="Export PDF" path="/export/pdf" />
        <ExportRow icon="grid-outline" title="Export CSV" path="/export/csv" />
        <ListRow
          icon="archive-outline"
          title="Back up and restore"
          subtitle={backupText}
          onPress={() => router.navigate('/settings/backup')}
        />
        <ListRow
          icon="lock-closed-outline"
          title="App lock"
          value={appLockEnabled ? 'On' : 'Off'}
          onPress={() => router.navigate('/settings/app-lock')}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title="Delete all data"
          onPress={() => router.navigate('/settings/delete')}
        />
      </RowGroup>
    </Section>
  );
}
