import { router } from 'expo-router';

import { useAppStore } from '@/state/hooks';
import { selectAccess } from '@/state/selectors';

/** Returns a function that opens the form, or the Paywall first when the free cap is reached. */
export function useLogTreatment(): (repeatedVisitId?: string) => void {
  const store = useAppStore();
  return (repeatedVisitId) => {
    const formPath = repeatedVisitId ? `/log?repeat=${repeatedVisitId}` : '/log';
    if (selectAccess(store.getState()).canCreateTreatment) router.push(formPath);
    else router.push({ pathname: '/paywall', params: { next: formPath } });
  };
}
