import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { addDays, getLocalDate } from '../../calendar/dates';
import { advanceStreak, getCurrentStreak } from '../streak';

const HOUR_MS = 3_600_000;
const INITIAL_STATE = { streak: 0, bestStreak: 0, lastCaseDate: null };

const timeZoneArbitrary = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const instantArbitrary = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) });

const applyAnswers = (dates: string[]) => dates.reduce(advanceStreak, INITIAL_STATE);

afterEach(() => vi.unstubAllEnvs());

function getDateInZone(instant: Date, timeZone: string): string {
  vi.stubEnv('TZ', timeZone);
  return getLocalDate(instant);
}

function listLocalDates(startMs: number, hourOffsets: number[], timeZone: string) {
  return hourOffsets.map((hours) => getDateInZone(new Date(startMs + hours * HOUR_MS), timeZone));
}

test('the local date follows the time zone of the device', () => {
  const instant = new Date('2027-01-08T10:30Z');

  expect(getDateInZone(instant, 'Pacific/Kiritimati')).toBe('2027-01-09');
  expect(getDateInZone(instant, 'Pacific/Pago_Pago')).toBe('2027-01-07');
});

test('answering every 12 hours adds one per local date in any time zone', () => {
  const hourOffsets = Array.from({ length: 30 }, (_, index) => index * 12);
  fc.assert(
    fc.property(instantArbitrary, timeZoneArbitrary, (startMs, timeZone) => {
      const dates = listLocalDates(startMs, hourOffsets, timeZone);

      expect(applyAnswers(dates).streak).toBe(new Set(dates).size);
    }),
  );
});

test('a gap of 51 hours resets the streak to 1 in any time zone', () => {
  fc.assert(
    fc.property(instantArbitrary, timeZoneArbitrary, (startMs, timeZone) => {
      expect(applyAnswers(listLocalDates(startMs, [0, 20, 40, 91], timeZone)).streak).toBe(1);
    }),
  );
});

test('answering again in a time zone with an equal or earlier date changes nothing', () => {
  fc.assert(
    fc.property(
      instantArbitrary,
      timeZoneArbitrary,
      timeZoneArbitrary,
      (instantMs, ...timeZones) => {
        const [westDate, eastDate] = timeZones
          .map((timeZone) => getDateInZone(new Date(instantMs), timeZone))
          .sort();
        const state = applyAnswers([addDays(eastDate, -1), eastDate]);

        expect(advanceStreak(state, westDate)).toEqual(state);
      },
    ),
  );
});

test.each([
  ['23-hour', ['2027-03-27T23:59Z', '2027-03-28T22:59Z', '2027-03-28T23:00Z']],
  ['25-hour', ['2027-10-30T22:59Z', '2027-10-31T23:59Z', '2027-11-01T00:00Z']],
])('a %s day adds one', (_label, instants) => {
  const dates = instants.map((instant) => getDateInZone(new Date(instant), 'Europe/London'));

  expect(applyAnswers(dates).streak).toBe(3);
});

test('a reset keeps bestStreak', () => {
  const state = applyAnswers(['2028-02-28', '2028-02-29', '2028-03-01', '2028-03-03']);

  expect(state).toEqual({ streak: 1, bestStreak: 3, lastCaseDate: '2028-03-03' });
});

test.each([
  ['2026-12-30', 2],
  ['2026-12-31', 2],
  ['2027-01-01', 2],
  ['2027-01-02', 0],
])('on %s, a streak last extended on 2026-12-31 is %i', (today, expectedStreak) => {
  const state = applyAnswers(['2026-12-30', '2026-12-31']);

  expect(getCurrentStreak(state, today)).toBe(expectedStreak);
});
