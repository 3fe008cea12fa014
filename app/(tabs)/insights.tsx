import { memo, type ReactElement } from 'react';

import { FullInsights } from '@/components/insights/FullInsights';
import { RecentInsights } from '@/components/insights/RecentInsights';
import { LogTreatmentButton } from '@/components/treatmentForm/LogTreatmentButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAppSelector } from '@/state/hooks';
import { selectAccess, selectTreatmentCount } from '@/state/selectors';

function EmptyInsights(): ReactElement {
  return (
    <Screen isTab header={<TabHeader title="Insights" />}>
      <EmptyState
        icon="stats-chart-outline"
        title="No insights yet"
        message="Log a visit to see what you spend by month, brand and zone."
      >
        <LogTreatmentButton />
      </EmptyState>
    </Screen>
  );
}

function InsightsScreen(): ReactElement {
  const hasVisits = useAppSelector((state) => selectTreatmentCount(state) > 0);
  const windowDays = useAppSelector((state) => selectAccess(state).insightsWindowDays);
  if (!hasVisits) return <EmptyInsights />;
  return windowDays === null ? <FullInsights /> : <RecentInsights windowDays={windowDays} />;
}

export default memo(InsightsScreen);
