import * as v from 'valibot';

import { parseJson } from '@/engine/document';
import { ENTITLEMENT_KEY } from '@/state/storageKeys';
import { entitlementSchema } from '@/types/entitlement';

import type { DevServices } from './devServices';

/** The fake store is in memory, so without this every reload would end the subscription. */
export async function resumeFakeSubscription({ billing, storage }: DevServices): Promise<void> {
  const cached = parseJson((await storage.getItem(ENTITLEMENT_KEY)) ?? 'null');
  if (v.is(entitlementSchema, cached)) billing.entitlement = cached;
}
