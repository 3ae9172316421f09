import { lightFormat } from 'date-fns/lightFormat';

// A date is a `YYYY-MM-DD` string with no time zone. Arithmetic on it runs in UTC, where every day
// has 24 hours, and two dates compare correctly as strings.

const DAY_MS = 86_400_000;

export function getUtcDate(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

/** Returns the date at `instant` in the device's time zone. */
export function getLocalDate(instant = new Date()): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function addDays(date: string, dayCount: number): string {
  return getUtcDate(new Date(Date.parse(date) + dayCount * DAY_MS));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
