import { createDraftWriter } from '../draft-writer';

test('a change after the removal does not recreate the draft', async () => {
  const writeDraft = jest.fn(async () => {});
  const writer = createDraftWriter(writeDraft);
  await writer.removeDraft();

  writer.scheduleWrite({ name: 'Test Patient' });
  writer.flushWrite();

  expect(writeDraft.mock.calls).toEqual([[null]]);
});
