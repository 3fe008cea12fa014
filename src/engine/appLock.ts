import { millisecondsInMinute } from 'date-fns/constants';

const LOCK_TIMEOUT_MS = millisecondsInMinute;

/** A clock that moved backwards also locks, since the real duration is then unknown. */
export function hasLockTimeoutElapsed(backgroundedAt: Date, now: Date): boolean {
  const elapsedMs = now.getTime() - backgroundedAt.getTime();
  return elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0;
}
