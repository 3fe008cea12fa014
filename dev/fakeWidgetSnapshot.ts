import type { WidgetSnapshot } from '@/services/widgetSnapshot';
import type { WidgetSnapshotData } from '@/types/widget';

export interface FakeWidgetSnapshot extends WidgetSnapshot {
  /** Null before the first write. */
  lastSnapshot: WidgetSnapshotData | null;
}

export function createFakeWidgetSnapshot(): FakeWidgetSnapshot {
  const fake: FakeWidgetSnapshot = {
    lastSnapshot: null,
    async write(snapshot) {
      fake.lastSnapshot = snapshot;
    },
  };
  return fake;
}
