import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { getLogPath } from '@/components/hooks/useLogTreatment';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { TreatmentForm } from '@/components/treatmentForm/TreatmentForm';
import { selectFormStart, type FormParams } from '@/state/formSelectors';
import { useAppStore } from '@/state/hooks';

export default function LogScreen(): ReactElement {
  const params = useLocalSearchParams<FormParams>();
  const store = useAppStore();
  // Read once: saving the last free visit reaches the cap while the form is still on screen.
  const [start] = useState(() => selectFormStart(store.getState(), params));

  if (start === 'visitNotFound') return <NotFoundScreen />;
  if (start === 'capReached') {
    return <Redirect href={{ pathname: '/paywall', params: { next: getLogPath(params) } }} />;
  }
  return <TreatmentForm {...start} />;
}
