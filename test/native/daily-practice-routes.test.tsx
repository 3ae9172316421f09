import { getLocalDate } from '@plinth/domain/calendar/dates';
import { gradeAnswer, withholdAnswer } from '@plinth/domain/daily-case/daily-case';
import { fireEvent, screen } from 'expo-router/testing-library';
import { expectTextOnScreen, renderApp } from './support/render-app';

const CASE_VERSION = {
  id: 'fixture',
  versionId: 'fixture-version',
  title: 'Fixture title',
  area: 'sports',
  patient: 'Fixture patient',
  history: 'Fixture history',
  question: 'Fixture question',
  options: ['Option 1', 'Option 2', 'Option 3', 'Option 4'],
  correctIndex: 1,
  reasoning: 'Fixture reasoning',
  rebuttals: ['Rebuttal 1', 'Rebuttal 3', 'Rebuttal 4'],
  management: 'Fixture management',
  pathologyIds: ['lateral-ankle-sprain'],
  testIds: [],
  topicIds: ['forces-torque-and-levers'],
};
const TODAY = getLocalDate();
const STANDING = { position: 1, score: 11, streak: 1 };
const responses = {
  'GET /case/today': {
    ...withholdAnswer(CASE_VERSION, TODAY),
    streak: 0,
    bestStreak: 0,
    lastCaseDate: null,
  },
  'POST /case/answer': {
    ...gradeAnswer(CASE_VERSION, TODAY, 1),
    streak: 1,
    bestStreak: 1,
    lastCaseDate: TODAY,
  },
  'GET /ranking': { top: [{ ...STANDING, displayName: 'Student', isMe: true }], me: STANDING },
};

test.each([
  ['/', 'Read a topic'],
  ['/daily-case', 'Fixture history'],
  ['/daily-case?tab=ranking', 'You · 1-day streak'],
  ['/study', 'Start a round'],
  ['/game/flashcards', 'Tap to see the answer'],
  ['/game/quiz?category=biomechanics&difficulty=3', /· Hard$/],
  ['/game/true-or-false', 'False'],
  ['/game/quiz?category=unknown', 'No questions match'],
  ['/game/unknown', 'There is nothing here'],
  ['/review', 'Nothing is due today'],
  ['/statistics', 'No answers in the last 30 days'],
])('%s renders', async (url, expectedText) => {
  await renderApp(url, { responses });

  await expectTextOnScreen(expectedText);
});

test('submitting an answer to the daily case shows the reasoning', async () => {
  await renderApp('/daily-case', { responses });
  await expectTextOnScreen('Option 2');

  fireEvent.press(screen.getByText('Option 2'));
  fireEvent.press(screen.getByText('Submit answer'));

  await expectTextOnScreen('Fixture reasoning');
});
