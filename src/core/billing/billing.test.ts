import { openTestCore, START } from '@test/core';
import { expect, test } from 'vitest';
import { DAY } from '../time';

const trialEnded = { code: 'trial-ended' };

test('after seven days creating and editing stop, and everything else stays free', async () => {
  const app = await openTestCore();
  await app.advance(7 * DAY - 1);
  const meetingId = await app.addMeeting();
  await app.advance(1);
  await app.restart();

  await expect(app.addMeeting()).rejects.toMatchObject(trialEnded);
  await expect(app.api.appendToNote({ meetingId, text: 'a' })).rejects.toMatchObject(trialEnded);
  await expect(app.api.addTodo({ meetingId, text: 'a' })).rejects.toMatchObject(trialEnded);
  await app.api.mute({ meetingId, by: 'title' });
  expect(await app.listed()).toHaveLength(1);
  await app.api.deleteMeeting({ id: meetingId });
  expect(await app.listed()).toEqual([]);
});

test('subscribing allows writing until it is cancelled', async () => {
  const app = await openTestCore();
  await app.advance(8 * DAY);
  expect(await app.api.restoreSubscription()).toBe(false);
  expect(await app.api.subscribe({ planId: 'unknown' })).toBe('refused');
  const { plans } = await app.api.listPlans();
  expect(await app.api.subscribe({ planId: plans[0].id })).toBe('purchased');
  await app.restart();
  expect(await app.api.restoreSubscription()).toBe(true);
  await app.addMeeting();
  await app.api.cancelSubscription();
  await expect(app.addMeeting()).rejects.toMatchObject(trialEnded);
});

test('deleting all data keeps the trial’s start and the entitlement', async () => {
  const app = await openTestCore();
  await app.api.subscribe({ planId: 'yearly' });
  await app.advance(DAY);
  await app.api.deleteAllData();
  await app.restart();
  expect(await app.api.getAccess()).toMatchObject({ trialStartAt: START, entitlementActive: true });
});
