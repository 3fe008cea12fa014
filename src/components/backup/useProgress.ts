import { useEffect, useRef, useState } from 'react';

import type { ProgressOptions } from '@/engine/backup/backupArchive';

/** Rendering after every image would take longer than copying it. */
const MIN_UPDATE_INTERVAL_MS = 200;

export interface Progress {
  doneCount: number;
  totalCount: number;
}

interface ProgressTracker {
  /** Null until the operation has processed its first image. */
  progress: Progress | null;
  /** Resets the progress and returns the options for the next operation. */
  startOperation(): Required<ProgressOptions>;
  cancelOperation(): void;
}

/** Tracks one cancellable operation at a time. Unmounting cancels it. */
export function useProgress(): ProgressTracker {
  const controller = useRef<AbortController>(null);
  const [progress, setProgress] = useState<Progress | null>(null);

  useEffect(() => () => controller.current?.abort(), []);

  return {
    progress,
    startOperation() {
      controller.current = new AbortController();
      setProgress(null);
      let lastUpdateTime = -Infinity;
      return {
        signal: controller.current.signal,
        onProgress(doneCount, totalCount) {
          if (performance.now() - lastUpdateTime < MIN_UPDATE_INTERVAL_MS) return;
          lastUpdateTime = performance.now();
          setProgress({ doneCount, totalCount });
        },
      };
    },
    cancelOperation: () => controller.current?.abort(),
  };
}
