import * as v from 'valibot';

import { MAX_REMINDER_LEAD_DAYS } from './limits';
import { currencySchema, timestampSchema } from './primitives';

export const settingsSchema = v.object({
  disclaimerAcceptedAt: v.nullable(timestampSchema),
  reminderLeadDays: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(0),
    v.maxValue(MAX_REMINDER_LEAD_DAYS),
  ),
  remindersEnabled: v.boolean(),
  showZonesInReminders: v.boolean(),
  /** Android only: when the user dismissed the explanation of app hibernation. */
  hibernationNoticeSeenAt: v.nullable(timestampSchema),
  currency: currencySchema,
  appLockEnabled: v.boolean(),
  lastBackupAt: v.nullable(timestampSchema),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
