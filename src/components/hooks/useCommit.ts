import { useRef, useState } from 'react';

import type { CommitFailure, CommitThunk } from '@/state/commit';
import { useAppDispatch } from '@/state/hooks';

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
  /** Explains the last failure to the user; null after a success. */
  errorMessage: string | null;
}

export function useCommit(): Commit {
  const dispatch = useAppDispatch();
  const pendingCount = useRef(0);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function commit(thunk: CommitThunk): Promise<boolean> {
    pendingCount.current += 1;
    setIsPending(true);
    const result = await dispatch(thunk);
    pendingCount.current -= 1;
    setIsPending(pendingCount.current > 0);
    setErrorMessage(result.ok ? null : FAILURE_MESSAGES[result.failure]);
    return result.ok;
  }

  return { commit, isPending, errorMessage };
}
