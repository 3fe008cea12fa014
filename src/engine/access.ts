import { millisecondsInDay } from 'date-fns/constants';

import type { Entitlement } from '@/types/entitlement';

export const FREE_TREATMENT_LIMIT = 3;
const FREE_REMINDER_LIMIT = 1;
export const FREE_INSIGHTS_WINDOW_DAYS = 90;
export const OFFLINE_GRACE_DAYS = 3;

/** What the user may do. Viewing, editing and deleting are never restricted. */
export interface Access {
  isPremium: boolean;
  canCreateTreatment: boolean;
  canSelectProfileZones: boolean;
  canAddPhotos: boolean;
  canScanReceipts: boolean;
  canExport: boolean;
  canUseWidgets: boolean;
  /** Null means unlimited. */
  reminderLimit: number | null;
  /** The maximum age of a visit that Insights counts; null means unlimited. */
  insightsWindowDays: number | null;
}

/** The last instant, in epoch milliseconds, at which `entitlement` grants premium. */
export function getPremiumEndTime(entitlement: Entitlement | null): number {
  if (!entitlement?.isPremium) return -Infinity;
  if (entitlement.expiresAt === null) return Infinity;
  return Date.parse(entitlement.expiresAt) + OFFLINE_GRACE_DAYS * millisecondsInDay;
}

export function isPremiumActive(entitlement: Entitlement | null, now: string): boolean {
  return Date.parse(now) <= getPremiumEndTime(entitlement);
}

export function getAccess(isPremium: boolean, treatmentCount: number): Access {
  return {
    isPremium,
    canCreateTreatment: isPremium || treatmentCount < FREE_TREATMENT_LIMIT,
    canSelectProfileZones: isPremium,
    canAddPhotos: isPremium,
    canScanReceipts: isPremium,
    canExport: isPremium,
    canUseWidgets: isPremium,
    reminderLimit: isPremium ? null : FREE_REMINDER_LIMIT,
    insightsWindowDays: isPremium ? null : FREE_INSIGHTS_WINDOW_DAYS,
  };
}

/** `grace` and `unconfirmed`: `expiresAt` has passed and the store has not confirmed a renewal. */
type SubscriptionStatus = 'free' | 'active' | 'grace' | 'unconfirmed';

export function getSubscriptionStatus(
  entitlement: Entitlement | null,
  now: string,
): SubscriptionStatus {
  if (!entitlement?.isPremium) return 'free';
  if (!isPremiumActive(entitlement, now)) return 'unconfirmed';
  const { expiresAt } = entitlement;
  return expiresAt !== null && Date.parse(expiresAt) < Date.parse(now) ? 'grace' : 'active';
}
