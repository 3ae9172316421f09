import { fireEvent, screen } from 'expo-router/testing-library';
import { expectTextOnScreen, renderApp } from './support/render-app';

const SCENARIO = {
  id: 'sore-back',
  title: 'A sore back',
  area: 'musculoskeletal',
  difficulty: 1,
  setting: 'An outpatient clinic.',
  openingLine: 'My back hurts.',
};
const SESSION = {
  id: 'session-1',
  scenario: SCENARIO,
  messages: [{ role: 'patient', text: SCENARIO.openingLine }],
  remainingMessageCount: 40,
  assessment: null,
};
const ASSESSMENT = {
  score: 8,
  rubric: [{ label: 'Key questions', points: 8, maxPoints: 45 }],
  askedAreas: ['onset'],
  missedAreas: [{ id: 'radiation', answer: 'Down both legs.', isSerious: false }],
  askedRedFlags: [],
  missedRedFlags: [{ id: 'fever', answer: 'Every night.', isSerious: true }],
  feedback: 'Ask more.',
  teachingPoint: 'Screen for infection.',
  pathologyIds: ['spinal-infection'],
};

test('/simulator lists the scenarios', async () => {
  const scenarios = [
    { ...SCENARIO, activeSessionId: null, lastFinishedSessionId: null, bestScore: 0 },
  ];
  await renderApp('/simulator', { responses: { 'GET /ai/scenarios': { scenarios } } });

  await expectTextOnScreen('A sore back');
});

test("the keyboard's send key sends the message", async () => {
  const messages = [
    ...SESSION.messages,
    { role: 'user', text: 'Since when?' },
    { role: 'patient', text: 'Since Monday.' },
  ];
  await renderApp('/simulator/session-1', {
    responses: {
      'GET /ai/simulator/session-1': SESSION,
      'POST /ai/simulator/session-1/messages': { ...SESSION, messages },
    },
  });
  await expectTextOnScreen('My back hurts.');

  fireEvent.changeText(screen.getByTestId('chat-input'), 'Since when?');
  fireEvent(screen.getByTestId('chat-input'), 'submitEditing');

  await expectTextOnScreen('Since Monday.');
});

test('a finished session renders its assessment', async () => {
  await renderApp('/simulator/session-1', {
    responses: { 'GET /ai/simulator/session-1': { ...SESSION, assessment: ASSESSMENT } },
  });

  await expectTextOnScreen('8 out of 100');
});
