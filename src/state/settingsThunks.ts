import * as v from 'valibot';

import { durationDaysSchema } from '@/types/primitives';
import { settingsSchema, type Settings } from '@/types/settings';

import { commitChange, type CommitThunk } from './commit';
import { documentActions, type DurationChange } from './documentSlice';

export function updateSettings(changes: Partial<Settings>): CommitThunk {
  return commitChange(({ document }) =>
    v.is(settingsSchema, { ...document.settings, ...changes })
      ? documentActions.settingsChanged(changes)
      : 'invalidInput',
  );
}

export function acceptDisclaimer(): CommitThunk {
  return commitChange(({ clock }) =>
    documentActions.settingsChanged({ disclaimerAcceptedAt: clock.now }),
  );
}

export function dismissHibernationNotice(): CommitThunk {
  return commitChange(({ clock }) =>
    documentActions.settingsChanged({ hibernationNoticeSeenAt: clock.now }),
  );
}

export function updateDuration(change: DurationChange): CommitThunk {
  return commitChange(() =>
    v.is(v.nullable(durationDaysSchema), change.days)
      ? documentActions.durationChanged(change)
      : 'invalidInput',
  );
}
