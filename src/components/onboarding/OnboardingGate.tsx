import { useState, type ReactNode } from 'react';

import { useAppSelector } from '@/state/hooks';
import { selectSettings } from '@/state/selectors';

import { NoticeStep } from './NoticeStep';
import { NotificationStep } from './NotificationStep';

/** Replaces every route, deep links included, until the notice has been accepted. */
export function OnboardingGate({ children }: { children: ReactNode }): ReactNode {
  const isAccepted = useAppSelector((state) => selectSettings(state).disclaimerAcceptedAt !== null);
  const [isOnboarding, setIsOnboarding] = useState(!isAccepted);

  if (!isOnboarding) return children;
  return isAccepted ? <NotificationStep onDone={() => setIsOnboarding(false)} /> : <NoticeStep />;
}
