import { fireEvent, screen } from 'expo-router/testing-library';
import { expectTextOnScreen, renderApp } from './support/render-app';

test('/case-chat renders a reply with its link', async () => {
  const links = [{ type: 'test', id: 'lachman', title: 'Lachman test' }];
  await renderApp('/case-chat/2027-01-08', {
    responses: { 'POST /ai/case-chat': { text: 'Test the ligament.', links, source: 'library' } },
  });
  await expectTextOnScreen('Which tests?');

  fireEvent.press(screen.getByText('Which tests?'));

  await expectTextOnScreen('Lachman test');
});

test('/case-chat with an invalid date is not found', async () => {
  await renderApp('/case-chat/yesterday');

  await expectTextOnScreen('There is nothing here');
});
