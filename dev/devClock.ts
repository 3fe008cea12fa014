import { addDays } from 'date-fns/addDays';

/** The real time, moved by a whole number of days. */
export interface DevClock {
  getNow(): Date;
  setDayOffset(dayOffset: number): void;
}

export function createDevClock(): DevClock {
  let currentDayOffset = 0;
  return {
    getNow: () => addDays(new Date(), currentDayOffset),
    setDayOffset(dayOffset) {
      currentDayOffset = dayOffset;
    },
  };
}
