import dayjs from 'dayjs';
import type { Clock } from '../src/services/clock';

export type FakeClock = Clock & {
  /** `localTime` is wall-clock time, such as `2027-01-10T09:00`. */
  setNow(localTime: string): void;
};

/** A clock that moves only through `setNow`. */
export function createFakeClock(initialLocalTime: string): FakeClock {
  let now = dayjs(initialLocalTime);
  return {
    getNow: () => now.toDate(),
    setNow(localTime) {
      now = dayjs(localTime);
    },
  };
}
