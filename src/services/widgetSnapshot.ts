import type { WidgetSnapshotData } from '@/types/widget';

export interface WidgetSnapshot {
  /** Replaces the stored snapshot and redraws every placed widget. */
  write(snapshot: WidgetSnapshotData): Promise<void>;
}
