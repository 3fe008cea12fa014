import { router } from 'expo-router';

import { useAppStore } from '@/state/hooks';
import { selectAccess } from '@/state/selectors';

export function getLogPath(repeatedVisitId: string | undefined): string {
  return repeatedVisitId ? `/log?repeat=${repeatedVisitId}` : '/log';
}

/** Returns a function that opens the form, or the Paywall first when the free cap is reached. */
export function useLogTreatment(): (repeatedVisitId?: string) => void {
  const store = useAppStore();
  return (repeatedVisitId) => {
    const formPath = getLogPath(repeatedVisitId);
    if (selectAccess(store.getState()).canCreateTreatment) router.push(formPath);
    else router.push({ pathname: '/paywall', params: { next: formPath } });
  };
}
