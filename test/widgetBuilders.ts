import type { ActiveWidgetSnapshot } from '@/types/widget';

/** Written on 10 May 2026: the forehead wears off on 30 May and the lips on 28 August. */
export function buildActiveSnapshot(
  overrides: Partial<ActiveWidgetSnapshot> = {},
): ActiveWidgetSnapshot {
  return {
    status: 'active',
    writtenOn: '2026-05-10',
    locale: 'en-US',
    premiumThrough: null,
    upcoming: [
      { zoneLabel: 'Forehead', wearOffDate: '2026-05-30', daysLeft: 20, durationDays: 90 },
      { zoneLabel: 'Lips', wearOffDate: '2026-08-28', daysLeft: 110, durationDays: 180 },
    ],
    ...overrides,
  };
}
