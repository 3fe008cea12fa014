import { useRef, useState } from 'react';

import type { CommitFailure, CommitThunk } from '@/state/commit';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectIsPremium } from '@/state/selectors';

const FAILURE_MESSAGES: Record<CommitFailure, string> = {
  writeFailed: 'Couldn’t save to this phone. Check that it has free space, then try again.',
  documentTooLarge: 'Your log is full. Back it up, then delete some old visits to make room.',
  premiumRequired: 'This needs Evenfall Premium.',
  invalidInput: 'That can’t be saved. Check what you entered and try again.',
};

interface Commit {
  /** Resolves to true once the change is stored. */
  commit(thunk: CommitThunk): Promise<boolean>;
  isPending: boolean;
  /** Explains the last failure to the user; null after a success or the purchase it required. */
  errorMessage: string | null;
}

export function useCommit(options?: { onPremiumRequired(): void }): Commit {
  const dispatch = useAppDispatch();
  const pendingCount = useRef(0);
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<CommitFailure | null>(null);
  const isFailureResolved = useAppSelector(
    (state) => failure === 'premiumRequired' && selectIsPremium(state),
  );
  const errorMessage = failure === null || isFailureResolved ? null : FAILURE_MESSAGES[failure];

  async function commit(thunk: CommitThunk): Promise<boolean> {
    pendingCount.current += 1;
    setIsPending(true);
    const result = await dispatch(thunk);
    pendingCount.current -= 1;
    setIsPending(pendingCount.current > 0);
    setFailure(result.ok ? null : result.failure);
    if (!result.ok && result.failure === 'premiumRequired') options?.onPremiumRequired();
    return result.ok;
  }

  return { commit, isPending, errorMessage };
}
