import { BLANK_PATIENT } from '@plinth/domain/records/fields';
import { subMinutes } from 'date-fns/subMinutes';
import { runBackgroundSync } from '../background-sync';
import { createSignedInDevice } from './signed-in-device';

async function setUp(responses = {}) {
  const device = await createSignedInDevice(responses);
  device.account.backgroundSync.setState({ isEnabled: true });
  return device;
}

test('syncs content from storage alone when the app is not running', async () => {
  const { services, listRequests } = await setUp();
  // A new runtime has a new `services` object over the same storage.
  const servicesOfNewRuntime = { ...services };

  await runBackgroundSync(servicesOfNewRuntime);

  expect(listRequests('/pack/files/catalogue.json')).toHaveLength(1);
});

test('uses the stores of a running app', async () => {
  const { services, account } = await setUp();

  await runBackgroundSync(services);

  expect(account.backgroundSync.getState().lastStartedAt).not.toBeNull();
});

test('sends queued patient records', async () => {
  const { services, account, listRequests } = await setUp();
  await account.records.createPatient({ ...BLANK_PATIENT, name: 'Queued patient' });

  await runBackgroundSync(services);

  expect(listRequests('/patients/sync')[0].data).toContain('Queued patient');
});

test('sends queued case answers', async () => {
  const { services, account, listRequests } = await setUp({ 'POST /case/answer': {} });
  const answer = { date: '2027-01-08', versionId: 'case-version', chosenIndex: 2 };
  account.dailyCase.setState({ queuedAnswers: [answer] });

  await runBackgroundSync(services);

  expect(JSON.parse(listRequests('/case/answer')[0].data)).toMatchObject(answer);
});

test('finishes the content sync when the record sync fails', async () => {
  const { services, listRequests } = await setUp({ 'POST /patients/sync': undefined });

  await expect(runBackgroundSync(services)).rejects.toMatchObject({ code: 'offline' });

  expect(listRequests('/pack/files/catalogue.json')).toHaveLength(1);
});

test.each([
  { elapsedMinutes: 719, expectedCount: 0 },
  { elapsedMinutes: 720, expectedCount: 1 },
  { elapsedMinutes: -10_000, expectedCount: 1 },
])(
  '$elapsedMinutes minutes after the last run, it syncs $expectedCount times',
  async ({ elapsedMinutes, expectedCount }) => {
    const { services, account, listRequests } = await setUp();
    account.backgroundSync.setState({
      lastStartedAt: subMinutes(Date.now(), elapsedMinutes).toISOString(),
    });

    await runBackgroundSync(services);

    expect(listRequests('/pack/manifest')).toHaveLength(expectedCount);
  },
);

test.each([
  ['the toggle is off', ({ account }) => account.backgroundSync.setState({ isEnabled: false })],
  ['Pro has lapsed', ({ account }) => account.profile.setState({ isPro: false })],
  ['the user has signed out', ({ session }) => session.signOut()],
])('cancels its schedule instead of syncing when %s', async (_condition, applyCondition) => {
  const device = await setUp();
  await applyCondition(device);

  await runBackgroundSync(device.services);

  expect(device.services.backgroundSync.cancel).toHaveBeenCalled();
  expect(device.listRequests('/pack/manifest')).toEqual([]);
});
