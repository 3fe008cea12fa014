import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { buildRecentPeriod } from '@/engine/insights/period';
import { useAppSelector } from '@/state/hooks';
import { selectToday, selectVisits } from '@/state/selectors';

import { PeriodInsights } from './PeriodInsights';

/** The free tier's view: only visits aged up to `windowDays` days. */
export function RecentInsights({ windowDays }: { windowDays: number }): ReactElement {
  const visits = useAppSelector(selectVisits);
  const today = useAppSelector(selectToday);
  const period = useMemo(
    () => buildRecentPeriod(visits, windowDays, today),
    [visits, windowDays, today],
  );
  return (
    <Screen isTab header={<TabHeader title="Insights" />}>
      <Banner
        icon="lock-closed-outline"
        message={`You’re seeing the last ${windowDays} days. Premium shows every year.`}
        action={{ label: 'Unlock full history', onPress: () => router.navigate('/paywall') }}
      />
      {period.visits.length > 0 ? (
        <PeriodInsights {...period} title={`Last ${windowDays} days`} />
      ) : (
        <EmptyState
          icon="stats-chart-outline"
          title={`No visits in the last ${windowDays} days`}
          message="Your earlier visits are still in History. Your next one will show up here."
        />
      )}
    </Screen>
  );
}
