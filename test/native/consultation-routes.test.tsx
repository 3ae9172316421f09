import { fireEvent, screen } from 'expo-router/testing-library';
import { expectTextOnScreen, renderApp } from './support/render-app';

const RESULT = {
  redFlags: [
    {
      id: 'cancer',
      name: 'Cancer',
      urgency: 'urgent',
      advice: 'Refer.',
      evidence: ['weight loss'],
    },
  ],
  hypotheses: [{ pathologyId: 'gout', name: 'Gout', evidence: ['big toe'], source: 'library' }],
  tests: [{ testId: 'windlass', name: 'Windlass test', hypothesisNames: ['Gout'] }],
  reasoning: null,
  source: 'library',
};

test('/consultation shows the answer to the findings', async () => {
  await renderApp('/consultation', {
    responses: { 'GET /consultations': { consultations: [] }, 'POST /ai/consult': RESULT },
  });
  await expectTextOnScreen('Review findings');

  fireEvent.changeText(screen.getByTestId('findings'), 'Sore big toe and weight loss');
  fireEvent.press(screen.getByTestId('submit'));

  await expectTextOnScreen('Raised by “weight loss”');
});

test('/consultation/[id] shows a saved consultation', async () => {
  const consultations = [
    { id: 'saved-1', findings: 'Sore big toe', result: RESULT, createdAt: '2026-01-05T10:00:00Z' },
  ];
  await renderApp('/consultation/saved-1', {
    responses: { 'GET /consultations': { consultations } },
  });

  await expectTextOnScreen('1. Gout');
});
