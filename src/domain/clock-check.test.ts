import { checkClock } from './clock-check';

const SERVER_TIME = new Date('2027-01-10T05:00:00.000Z');
const HOUR_MS = 3_600_000;

function checkOffset(clockOffsetMs: number, isServerAnswering = true, serverTime = SERVER_TIME) {
  const now = new Date(serverTime.getTime() + clockOffsetMs);
  return checkClock({ now, lastServerTime: serverTime, clockOffsetMs, isServerAnswering });
}

it('accepts a clock within five minutes of the server', () => {
  expect(checkOffset(-4 * 60_000)).toBe('correct');
});

it('accepts a clock that is a minute slow across midnight', () => {
  expect(checkOffset(-60_000, true, new Date('2027-01-10T18:15:30.000Z'))).toBe('correct');
});

it('field case 13: warns of a clock that is two hours slow', () => {
  expect(checkOffset(-2 * HOUR_MS)).toBe('skewed');
});

it('field case 13: proves a date in 2010 wrong with no network', () => {
  const state = checkClock({
    now: new Date('2010-01-01T00:00:00.000Z'),
    lastServerTime: SERVER_TIME,
    clockOffsetMs: null,
    isServerAnswering: false,
  });

  expect(state).toBe('wrong_date');
});

it('proves a date wrong that is a day ahead of a server that answers', () => {
  expect(checkOffset(24 * HOUR_MS)).toBe('wrong_date');
});

it('only warns of a date ahead when the server does not answer', () => {
  expect(checkOffset(24 * HOUR_MS, false)).toBe('skewed');
});
