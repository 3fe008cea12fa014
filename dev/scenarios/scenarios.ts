import { toCalendarDate } from '@/engine/calendarDate';
import { DOCUMENT_KEY, ENTITLEMENT_KEY } from '@/state/storageKeys';

import type { DevServices } from '../devServices';
import { buildSampleHistory } from './sampleHistory';
import { addSamplePhotos } from './samplePhotos';
import { applyLayoutStress } from './stressHistory';

export const SCENARIO_NAMES = [
  'empty',
  'free',
  'capped',
  'premium',
  'lapsed',
  'large',
  'stress',
] as const;

export type ScenarioName = (typeof SCENARIO_NAMES)[number];

interface Scenario {
  description: string;
  visitCount: number;
  subscription: 'none' | 'active' | 'expired';
}

export const SCENARIOS: Record<ScenarioName, Scenario> = {
  empty: { description: 'Onboarded, no visits', visitCount: 0, subscription: 'none' },
  free: { description: '2 visits, free plan', visitCount: 2, subscription: 'none' },
  capped: { description: '3 visits, the free limit', visitCount: 3, subscription: 'none' },
  premium: { description: '50 visits, photos', visitCount: 50, subscription: 'active' },
  lapsed: { description: '10 visits, expired', visitCount: 10, subscription: 'expired' },
  large: { description: '500 visits', visitCount: 500, subscription: 'active' },
  stress: { description: 'Long names, 2 currencies', visitCount: 500, subscription: 'active' },
};

export function isScenarioName(value: unknown): value is ScenarioName {
  return SCENARIO_NAMES.some((name) => name === value);
}

/** Replaces the stored data. The app must be launched afterwards. */
export async function applyScenario(name: ScenarioName, services: DevServices): Promise<void> {
  const { billing, files, storage, system } = services;
  const { visitCount, subscription } = SCENARIOS[name];
  const now = system.getNow();

  let document = buildSampleHistory(visitCount, toCalendarDate(now));
  if (name === 'stress') document = applyLayoutStress(document);
  if (subscription !== 'none') document = await addSamplePhotos(document, files);
  await storage.setItem(DOCUMENT_KEY, JSON.stringify(document));

  billing.endSubscription();
  if (subscription === 'active') billing.grantPremium();
  const entitlement = { ...billing.entitlement, checkedAt: now.toISOString() };
  await storage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
}
