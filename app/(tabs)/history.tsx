import { router } from 'expo-router';
import { memo, useMemo, useState, type ReactElement } from 'react';

import { HistoryFilters } from '@/components/history/HistoryFilters';
import { VisitList } from '@/components/history/VisitList';
import { LogTreatmentButton } from '@/components/treatmentForm/LogTreatmentButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenFrame } from '@/components/ui/Screen';
import { EMPTY_HISTORY_FILTER, filterVisits } from '@/engine/history';
import { useAppSelector } from '@/state/hooks';
import { selectVisits } from '@/state/selectors';

function EmptyHistory(): ReactElement {
  return (
    <Screen isTab header={<TabHeader title="History" />}>
      <EmptyState
        icon="time-outline"
        title="No visits yet"
        message="Every visit you log appears here, with what you had and what it cost."
      >
        <LogTreatmentButton />
      </EmptyState>
    </Screen>
  );
}

function FilteredHistory(): ReactElement {
  const visits = useAppSelector(selectVisits);
  const [filter, setFilter] = useState(EMPTY_HISTORY_FILTER);
  const matchingVisits = useMemo(() => filterVisits(visits, filter), [visits, filter]);
  const photosButton = (
    <IconButton icon="images-outline" label="Photos" onPress={() => router.navigate('/photos')} />
  );
  const header = (
    <>
      <TabHeader title="History" action={photosButton} />
      <HistoryFilters filter={filter} onChange={setFilter} />
    </>
  );

  if (matchingVisits.length > 0) {
    return (
      <ScreenFrame header={header}>
        {/* A new filter starts a new list, scrolled to the top. */}
        <VisitList key={JSON.stringify(filter)} visits={matchingVisits} />
      </ScreenFrame>
    );
  }
  return (
    <Screen isTab header={header}>
      <EmptyState
        icon="funnel-outline"
        title="No matching visits"
        message="No visit matches all of these filters."
      >
        <Button
          label="Clear filters"
          variant="secondary"
          onPress={() => setFilter(EMPTY_HISTORY_FILTER)}
        />
      </EmptyState>
    </Screen>
  );
}

function HistoryScreen(): ReactElement {
  const hasVisits = useAppSelector((state) => selectVisits(state).length > 0);
  return hasVisits ? <FilteredHistory /> : <EmptyHistory />;
}

export default memo(HistoryScreen);
