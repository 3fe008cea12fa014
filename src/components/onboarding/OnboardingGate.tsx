import { useState, type ReactElement, type ReactNode } from 'react';

import { RestoreSheet } from '@/components/backup/RestoreSheet';
import { useRestoreFlow } from '@/components/backup/useRestoreFlow';
import { useAppSelector } from '@/state/hooks';
import { selectSettings } from '@/state/selectors';

import { NoticeStep } from './NoticeStep';
import { NotificationStep } from './NotificationStep';

interface OnboardingProps {
  isAccepted: boolean;
  onDone(): void;
}

/** A restored backup carries its acceptance of the notice, so the sheet outlives the first step. */
function Onboarding({ isAccepted, onDone }: OnboardingProps): ReactElement {
  const restoreFlow = useRestoreFlow();
  return (
    <>
      {isAccepted ? (
        <NotificationStep onDone={onDone} />
      ) : (
        <NoticeStep isRestoring={restoreFlow.isPicking} onRestore={restoreFlow.pickBackup} />
      )}
      <RestoreSheet flow={restoreFlow} />
    </>
  );
}

/** Replaces every route, deep links included, until the notice has been accepted. */
export function OnboardingGate({ children }: { children: ReactNode }): ReactNode {
  const isAccepted = useAppSelector((state) => selectSettings(state).disclaimerAcceptedAt !== null);
  const [isOnboarding, setIsOnboarding] = useState(!isAccepted);

  if (!isOnboarding) return children;
  return <Onboarding isAccepted={isAccepted} onDone={() => setIsOnboarding(false)} />;
}
