import { expect, test } from 'vitest';
import { listTrends } from '../progress';

const formatDay = (day: number) => `2027-01-0${day}T10:00:00.000Z`;
const createSession = (day: number, pain: number | null) => ({
  fields: { date: formatDay(day), pain },
});
const createResult = (day: number, side: string, total: number) => ({
  fields: { scaleId: 'grip', date: formatDay(day), side, total, minTotal: 0, maxTotal: 5 },
});

test('the pain trend is in date order, keeps 0 and skips unrecorded pain', () => {
  const sessions = [createSession(3, 0), createSession(2, null), createSession(1, 7)];

  expect(listTrends({ sessions, scaleResults: [] })).toMatchObject([
    { series: [{ points: [{ value: 7 }, { value: 0 }] }] },
  ]);
});

test('left and right results form separate series', () => {
  const scaleResults = [
    createResult(3, 'left', 4),
    createResult(2, 'right', 5),
    createResult(1, 'left', 2),
  ];

  expect(listTrends({ sessions: [], scaleResults })[0].series).toMatchObject([
    { side: 'left', points: [{ value: 2 }, { value: 4 }] },
    { side: 'right', points: [{ value: 5 }] },
  ]);
});

test('one result for each side is not a trend', () => {
  const scaleResults = [createResult(1, 'left', 2), createResult(2, 'right', 5)];

  expect(listTrends({ sessions: [], scaleResults })).toEqual([]);
});
