import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';

/** True until the device answers. It asks again when the user returns from the system settings. */
export function useHasPasscode(): boolean {
  const { authenticator } = useServices();
  const [hasPasscode, setHasPasscode] = useState(true);

  useEffect(() => {
    const refreshAnswer = (): void => void authenticator.isAvailable().then(setHasPasscode);
    refreshAnswer();
    const subscription = AppState.addEventListener('change', refreshAnswer);
    return () => subscription.remove();
  }, [authenticator]);

  return hasPasscode;
}
