import { fetchChanges } from '../engine/fetch-changes';

const FIRST_PAGE = { changes: [{ id: 'a', fields: { notes: 'Old' } }], cursor: 1, hasMore: true };

test('a record that changed between two pages has its newer state', async () => {
  const lastPage = { changes: [{ id: 'a', fields: { notes: 'New' } }], cursor: 2, hasMore: false };
  const request = jest.fn().mockResolvedValueOnce(FIRST_PAGE).mockResolvedValueOnce(lastPage);

  expect(await fetchChanges({ request }, 0, [])).toEqual(lastPage);
});

test('the pages received before a failure are returned', async () => {
  const request = jest
    .fn()
    .mockResolvedValueOnce(FIRST_PAGE)
    .mockRejectedValue(new Error('Offline'));

  expect(await fetchChanges({ request }, 0, [])).toEqual(FIRST_PAGE);
});
