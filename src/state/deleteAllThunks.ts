import { commitChange } from './commit';
import { documentActions } from './documentSlice';
import { cleanUpStorage } from './storageCleanup';
import type { AppThunk } from './store';

export type DeleteAllOutcome = 'deleted' | 'writeFailed' | 'filesRemain';

/**
 * The records go first: once they are stored as deleted, the next launch deletes any remaining
 * file. Pending reminders and the widget snapshot follow the commit.
 */
export function deleteAllData(): AppThunk<Promise<DeleteAllOutcome>> {
  return async (dispatch) => {
    const result = await dispatch(commitChange(() => documentActions.recordsDeleted()));
    if (!result.ok) return 'writeFailed';
    return (await dispatch(cleanUpStorage())) ? 'deleted' : 'filesRemain';
  };
}
