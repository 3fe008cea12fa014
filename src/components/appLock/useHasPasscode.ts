import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';

/** True until `isAvailable` resolves. Queried again on return from the system settings. */
export function useHasPasscode(): boolean {
  const { authenticator } = useServices();
  const [hasPasscode, setHasPasscode] = useState(true);

  useEffect(() => {
    const refreshHasPasscode = (): void => void authenticator.isAvailable().then(setHasPasscode);
    refreshHasPasscode();
    const subscription = AppState.addEventListener('change', refreshHasPasscode);
    return () => subscription.remove();
  }, [authenticator]);

  return hasPasscode;
}
