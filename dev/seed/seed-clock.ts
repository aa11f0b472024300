import { set, subDays, subMinutes } from 'date-fns';

import type { DevServer } from '../server/dev-server';

export function setClockToDaysAgo(
  { clock }: DevServer,
  dayCount: number,
  hours: number,
  minutes = 0,
): void {
  clock.set(set(subDays(Date.now(), dayCount), { hours, minutes }).getTime());
}

export function setClockToMinutesAgo({ clock }: DevServer, minuteCount: number): void {
  clock.set(subMinutes(Date.now(), minuteCount).getTime());
}
