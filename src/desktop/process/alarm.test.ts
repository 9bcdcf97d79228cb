import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { HOUR, MINUTE, SECOND } from '@/core/time';
import { createAlarm, repeat } from './alarm';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Moves the wall clock while timers stand still, as sleep does. */
const jump = (ms: number) => vi.setSystemTime(Date.now() + ms);

test('an alarm rings once, on time, for the last time that it was set to', () => {
  const ring = vi.fn();
  const alarm = createAlarm(ring);
  alarm.set(Date.now() + MINUTE);
  alarm.set(Date.now() + HOUR + 7);
  vi.advanceTimersByTime(HOUR + 6);
  expect(ring).not.toHaveBeenCalled();
  vi.advanceTimersByTime(1);
  expect(ring).toHaveBeenCalledOnce();
  expect(vi.getTimerCount()).toBe(0);
});

test('an alarm that came due during sleep rings soon after waking', () => {
  const ring = vi.fn();
  createAlarm(ring).set(Date.now() + HOUR);
  jump(8 * HOUR);
  vi.advanceTimersByTime(15 * SECOND);
  expect(ring).toHaveBeenCalledOnce();
});

test('an alarm waits when the clock is put back', () => {
  const ring = vi.fn();
  createAlarm(ring).set(Date.now() + SECOND);
  jump(-HOUR);
  vi.advanceTimersByTime(HOUR);
  expect(ring).not.toHaveBeenCalled();
  vi.advanceTimersByTime(SECOND);
  expect(ring).toHaveBeenCalledOnce();
});

test.each([8 * HOUR, -8 * HOUR])('repeated work follows a jump of %i ms, once', (ms) => {
  const work = vi.fn();
  repeat(5 * MINUTE, work);
  vi.advanceTimersByTime(5 * MINUTE);
  expect(work).toHaveBeenCalledTimes(1);
  jump(ms);
  vi.advanceTimersByTime(MINUTE);
  expect(work).toHaveBeenCalledTimes(2);
});
