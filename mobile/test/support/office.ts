import path from 'node:path';

import { toInstant, type LocalDate, type LocalTime } from '@/lib/buildingTime';

export const officeDirectories = ['licensed', 'rooms-only', 'unlicensed'].map((name) =>
  path.join(__dirname, '../offices', name),
);

export const users = {
  employee: { email: 'emma@example.org', displayName: 'Emma Visser' },
  colleague: { email: 'carlos@example.org', displayName: 'Carlos Núñez' },
  manager: { email: 'mira@example.org', displayName: 'Mira Hofmann' },
  /** In an organisation with only a room licence, which expires after 2027-01-31. */
  roomsOnly: { email: 'robin@example.com', displayName: 'Robin Smit' },
  unlicensed: { email: 'ulla@example.net', displayName: 'Ulla Berg' },
};

const officeTimeZone = 'Europe/Amsterdam';

/** A Tuesday. Every test starts on it at 09:00. */
export const today = '2027-01-12';

/** The RFC 3339 instant of a wall-clock time in Canal House. */
export function toOfficeTime(time: LocalTime, date: LocalDate = today): string {
  return toInstant(date, time, officeTimeZone).toISOString();
}
