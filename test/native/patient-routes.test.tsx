import { randomUUID } from 'node:crypto';
import { BLANK_PATIENT, createBlankSession } from '@plinth/domain/records/fields';
import { authenticateAsync } from 'expo-local-authentication';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import { getSharedSession } from '@/lib/account/session';
import { getRecordsDirectory } from '@/lib/records/account-records';
import { createAudioBytes } from '../support/record-device';
import { expectTextOnScreen, renderApp } from './support/render-app';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => 3,
  authenticateAsync: jest.fn(),
}));

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
}));

const PATIENT_NAME = 'Test Patient';
const patientId = randomUUID();

function createRecord(kind: string, fields: object, id = randomUUID()) {
  const timestamp = new Date().toISOString();
  return { id, kind, patientId, fields, conflicts: [], createdAt: timestamp, updatedAt: timestamp };
}

const prescription = createRecord('prescription', {
  exerciseId: 'removed-exercise',
  exerciseName: 'Removed exercise',
  sets: 3,
  reps: 10,
  holdSec: null,
  note: '',
});
const changes = [
  createRecord('patient', { ...BLANK_PATIENT, name: PATIENT_NAME }, patientId),
  createRecord('session', { ...createBlankSession(), pain: 7 }),
  createRecord('session', { ...createBlankSession(), pain: 3 }),
  prescription,
];

function renderRoute(route: string) {
  const url = route
    .replace('[id]', patientId)
    .replace('[prescriptionId]', prescription.id)
    .replace('[sessionId]', randomUUID());
  return renderApp(url, {
    responses: { 'POST /patients/sync': { changes, cursor: 1, hasMore: false } },
  });
}

async function leaveAndReturnToApp() {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([type]) => type === 'change')
    .map(([, listener]) => listener);
  for (const state of ['background', 'active']) {
    await act(async () => listeners.forEach((listener) => listener(state)));
  }
}

async function renderAppWithLockEnabled() {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
  const services = await renderRoute('/patient/sync');
  fireEvent.press(await screen.findByText('Lock patient records'));
  await waitFor(() => expect(screen.getByRole('checkbox')).toBeChecked());
  return services;
}

/** Turns the lock on, then returns to the app and fails to authenticate. */
async function renderLockedApp() {
  await renderAppWithLockEnabled();
  act(() => router.push(`/patient/${patientId}/hypotheses`));
  fireEvent.changeText(await screen.findByTestId('hypotheses'), 'Typed before the lock');
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false });
  await leaveAndReturnToApp();
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['/patients', PATIENT_NAME],
  ['/patient/new', 'Saddle numbness'],
  ['/patient/sync', 'Everything is synced'],
  ['/patient/[id]', 'Pain per session'],
  ['/patient/[id]/edit', 'Save patient'],
  ['/patient/[id]/hypotheses', 'One on each line'],
  ['/patient/[id]/insights', 'AI insights'],
  ['/patient/[id]/session/[sessionId]', /consent before you record/],
  ['/patient/[id]/exercises', 'Stretches'],
  ['/patient/[id]/exercises/single-leg-bridge', 'Repetitions'],
  ['/patient/[id]/prescription/[prescriptionId]', 'Removed exercise'],
  ['/patient/[id]/scales', 'Choose a scale'],
  ['/patient/[id]/scales/ashworth', '0 of 1 answered'],
  ['/patient/attach?scaleId=ashworth&answers=1&side=left', PATIENT_NAME],
])('%s renders', async (route, expectedText) => {
  await renderRoute(route);

  await expectTextOnScreen(expectedText);
});

test.each(['/patients', '/patient/[id]', '/patient/attach?scaleId=ashworth&answers=1&side=left'])(
  '%s shows no patient while locked',
  async (route) => {
    await renderLockedApp();

    await act(async () => router.push(route.replace('[id]', patientId)));

    await expectTextOnScreen('Patient records are locked');
    expect(screen.queryByText(PATIENT_NAME)).toBeNull();
  },
);

test('text typed before the lock is there after unlocking', async () => {
  await renderLockedApp();
  expect(screen.queryByDisplayValue('Typed before the lock')).toBeNull();
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  fireEvent.press(screen.getByText('Unlock'));

  expect(await screen.findByDisplayValue('Typed before the lock')).toBeOnTheScreen();
});

test('going to the background keeps the recording and removes its unsealed file', async () => {
  const { temporaryFiles } = await renderRoute('/patient/[id]/session/[sessionId]');
  jest.spyOn(temporaryFiles, 'readBytes').mockResolvedValue(createAudioBytes());
  const removeFile = jest.spyOn(temporaryFiles, 'remove');
  fireEvent.press(await screen.findByText('Record'));
  await expectTextOnScreen('Recording now');

  await leaveAndReturnToApp();

  await expectTextOnScreen('Resume recording');
  await expectTextOnScreen('0:05 of 30:00');
  expect(removeFile).toHaveBeenCalledWith('file:///cache/recording.m4a');
});

async function renderActiveRecording() {
  const services = await renderRoute('/patient/[id]/session/[sessionId]');
  const readRecording = jest
    .spyOn(services.temporaryFiles, 'readBytes')
    .mockResolvedValue(createAudioBytes());
  fireEvent.press(await screen.findByText('Record'));
  await expectTextOnScreen('Recording now');
  const session = await getSharedSession(services);
  return { services, readRecording, session, account: session.getState().account };
}

test('a sign-out stores the part in progress before unsealed files are removed', async () => {
  const { services, readRecording, session, account } = await renderActiveRecording();
  jest.spyOn(services.temporaryFiles, 'removeAll').mockImplementation(async () => {
    readRecording.mockRejectedValue(new Error('The file was removed'));
  });

  await act(session.signOut);

  expect((await account.records.getChart(patientId)).audioParts).toHaveLength(1);
});

test('audio that loads after the player has closed leaves no unsealed file', async () => {
  const { services, account } = await renderActiveRecording();
  fireEvent.press(screen.getByText('Pause recording'));
  let finishDownload;
  jest
    .spyOn(account.records, 'loadAudio')
    .mockReturnValue(new Promise((resolve) => (finishDownload = resolve)));
  fireEvent.press(await screen.findByLabelText('Play recording'));
  await waitFor(() => expect(account.records.loadAudio).toHaveBeenCalled());
  await act(async () => router.replace('/patient/sync'));

  await act(async () => finishDownload(createAudioBytes()));

  expect(await services.files.list(`${getRecordsDirectory(account.id)}/playback`)).toEqual([]);
});

test('locking unmounts the audio player', async () => {
  const { temporaryFiles } = await renderAppWithLockEnabled();
  jest.spyOn(temporaryFiles, 'readBytes').mockResolvedValue(createAudioBytes());
  act(() => router.push(`/patient/${patientId}/session/${randomUUID()}`));
  fireEvent.press(await screen.findByText('Record'));
  fireEvent.press(await screen.findByText('Pause recording'));
  await screen.findByTestId('playback-time');
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false });

  await leaveAndReturnToApp();

  expect(screen.queryByTestId('playback-time', { includeHiddenElements: true })).toBeNull();
});

test('no patient screen has the full-screen back gesture', async () => {
  await renderRoute('/patient/new');

  const slider = await screen.findByLabelText('pain level');

  let nativeScreen = slider;
  while (nativeScreen.type !== 'RNSScreen') nativeScreen = nativeScreen.parent;
  expect(nativeScreen.props.fullScreenSwipeEnabled).toBe('false');
});

describe('screen capture', () => {
  const expectedCallCount = Platform.OS === 'android' ? 1 : 0;

  test('enabling the lock prevents it on Android only', async () => {
    await renderAppWithLockEnabled();

    expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(expectedCallCount);
  });

  test('disabling the lock allows it again', async () => {
    await renderAppWithLockEnabled();

    fireEvent.press(screen.getByText('Lock patient records'));

    await waitFor(() => expect(screen.getByRole('checkbox')).not.toBeChecked());
    expect(allowScreenCaptureAsync).toHaveBeenCalledTimes(expectedCallCount);
  });
});
