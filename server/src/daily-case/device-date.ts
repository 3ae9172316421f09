import { addDays, getUtcDate } from '@plinth/domain/calendar/dates';
import { z } from 'zod';
import { HttpError } from '../http/errors';

const MAX_DAYS_BEHIND = 1;
const MAX_DAYS_AHEAD = 2;

interface DateRange {
  earliestDate: string;
  latestDate: string;
}

const getServerDate = () => getUtcDate(new Date());

export const deviceDateQuerySchema = z.object({ date: z.iso.date().default(getServerDate) });

/** Returns the inclusive range of device dates that the server accepts now. */
export function getDateRange(maxDaysBehind = MAX_DAYS_BEHIND): DateRange {
  const serverDate = getServerDate();
  return {
    earliestDate: addDays(serverDate, -maxDaysBehind),
    latestDate: addDays(serverDate, MAX_DAYS_AHEAD),
  };
}

export function assertDeviceDate(date: string, range = getDateRange()): void {
  if (date < range.earliestDate || date > range.latestDate) {
    throw new HttpError(
      400,
      'invalid_device_date',
      "Your device's date looks wrong. Check it in Settings and try again.",
    );
  }
}
