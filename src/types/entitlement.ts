import * as v from 'valibot';

import { timestampSchema } from './primitives';

export const entitlementSchema = v.object({
  isPremium: v.boolean(),
  productId: v.nullable(v.string()),
  expiresAt: v.nullable(timestampSchema),
  checkedAt: timestampSchema,
});

/** The store's last definite answer, cached under its own storage key. */
export type Entitlement = v.InferOutput<typeof entitlementSchema>;
