import { router } from 'expo-router';

import type { FormParams } from '@/state/formSelectors';
import { useAppStore } from '@/state/hooks';
import { selectAccess } from '@/state/selectors';

export function getLogPath({ repeat, zone }: FormParams): string {
  if (repeat) return `/log?repeat=${repeat}`;
  return zone ? `/log?zone=${zone}` : '/log';
}

/** Returns a function that opens the form, or the Paywall first when the free cap is reached. */
export function useLogTreatment(): (params?: FormParams) => void {
  const store = useAppStore();
  return (params = {}) => {
    const formPath = getLogPath(params);
    if (selectAccess(store.getState()).canCreateTreatment) router.navigate(formPath);
    else router.navigate({ pathname: '/paywall', params: { next: formPath } });
  };
}
