import type { Catalogue } from '@plinth/domain/pack/catalogue';
import { CATALOGUE_PATH, getQuizPath } from '@plinth/domain/pack/paths';
import type { QuizItem } from '@plinth/domain/pack/quiz';
import { REVIEW_ROUND_SIZE, selectGameItems, type Game } from '@plinth/domain/study/games';
import { shuffleOptions } from '@plinth/domain/study/questions';
import { listDueReviews } from '@plinth/domain/study/reviews';
import { difference, shuffle, uniq } from 'es-toolkit/array';
import type { Account } from '../account/open-account';
import { hasErrorCode } from '../api/errors';
import { createPackQuery } from '../content/queries';

/** An unfiltered round draws on this many random subjects, which bounds its download. */
const SUBJECTS_PER_ROUND = 6;

/** Loads the subjects' quiz files in parallel. A subject that is not in the pack has no items. */
async function loadSubjects(account: Account, subjectIds: string[]) {
  const items: QuizItem[] = [];
  const failures: { subjectId: string; error: unknown }[] = [];
  await Promise.all(
    subjectIds.map(async (subjectId) => {
      try {
        const query = createPackQuery<QuizItem[]>(account, getQuizPath(subjectId));
        items.push(...(await account.queryClient.fetchQuery(query)));
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) failures.push({ subjectId, error });
      }
    }),
  );
  return { items, failures };
}

async function listSubjectIds(account: Account): Promise<string[]> {
  const query = createPackQuery<Catalogue>(account, CATALOGUE_PATH);
  const { subjects } = await account.queryClient.fetchQuery(query);
  return subjects.map(({ id }) => id);
}

/** Returns the items of one round. Offline, it uses whichever quiz files are on the device. */
export async function loadGameItems(account: Account, game: Game): Promise<QuizItem[]> {
  const subjectIds = game.category ? [game.category] : shuffle(await listSubjectIds(account));
  const { items, failures } = await loadSubjects(account, subjectIds.slice(0, SUBJECTS_PER_ROUND));
  if (!failures[0]) return selectGameItems(items, game);

  const { items: otherItems } = await loadSubjects(account, subjectIds.slice(SUBJECTS_PER_ROUND));
  const availableItems = items.concat(otherItems);
  if (availableItems.length === 0) throw failures[0].error;
  return selectGameItems(availableItems, game);
}

/** Returns the most overdue items, and deletes due reviews whose item is no longer in the pack. */
export async function loadReviewItems(account: Account, today: string): Promise<QuizItem[]> {
  const { schedule } = account.study;
  const dueReviews = listDueReviews(schedule.getState().reviews, today);
  const subjectIds = uniq(dueReviews.map(({ category }) => category));
  const { items, failures } = await loadSubjects(account, subjectIds);
  const itemsById = new Map(items.map((item) => [item.id, item]));

  const obsoleteReviews = dueReviews.filter(
    ({ itemId, category }) =>
      !itemsById.has(itemId) && !failures.some(({ subjectId }) => subjectId === category),
  );
  if (obsoleteReviews.length > 0) {
    schedule.setState(({ reviews }) => ({ reviews: difference(reviews, obsoleteReviews) }));
  }

  const dueItems = dueReviews.flatMap(({ itemId }) => itemsById.get(itemId) ?? []);
  if (dueItems.length === 0 && failures[0]) throw failures[0].error;
  return shuffle(dueItems.slice(0, REVIEW_ROUND_SIZE)).map(shuffleOptions);
}
