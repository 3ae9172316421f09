import { getQuizPath } from '@plinth/domain/pack/paths';
import { getBlockStart, resolveAnchor, type Position } from '@plinth/domain/reader/anchor';
import { findHeadingIndex, type TopicDocument } from '@plinth/domain/reader/document';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '../account/context';
import type { Account } from '../account/open-account';
import type { TopicTarget } from '../navigation';
import { createReaderSession, type ReaderSession } from './reader-session';

const SAVE_INTERVAL_MS = 5000;

function getSavedProgress(account: Account, document: TopicDocument) {
  return account.reading.getState().progressByTopicId[document.id];
}

function resolveTarget(
  account: Account,
  document: TopicDocument,
  target: TopicTarget,
): Position | null {
  const highlight = account.highlights
    .getState()
    .highlights.find(({ id }) => id === target.highlight);
  if (highlight) return resolveAnchor(document, highlight.anchor);
  // The saved position of a finished topic is its end, which is not what a link refers to.
  if (target.from && getSavedProgress(account, document)?.isAtEnd) return getBlockStart(0);
  const blockIndex = target.heading
    ? findHeadingIndex(document.blocks, target.heading)
    : Number(target.block);
  return document.blocks[blockIndex] ? getBlockStart(blockIndex) : null;
}

function openReaderSession(account: Account, document: TopicDocument, target: TopicTarget) {
  const progress = getSavedProgress(account, document);
  const savedPosition = progress ? resolveAnchor(document, progress.anchor) : null;
  const targetPosition = resolveTarget(account, document, target);
  const initialState = {
    position: targetPosition ?? savedPosition ?? getBlockStart(0),
    returnPosition: null,
    readHeadingIds: progress?.readHeadingIds ?? [],
    isAtEnd: !targetPosition && (progress?.isAtEnd ?? false),
    isPreview: targetPosition !== null && savedPosition !== null,
  };
  return createReaderSession(document, initialState, account.reading.saveProgress);
}

/** Makes the topic of `session` the one that Home continues. */
function recordOpening(account: Account, session: ReaderSession): void {
  // A second Reader for the same topic, opened above this one, may have saved more sections.
  session.addReadHeadingIds(getSavedProgress(account, session.document)?.readHeadingIds ?? []);
  session.saveProgress();
  account.reading.setState({ lastTopicId: session.document.id });
}

/** The saved position is about to be overwritten, so it becomes the return position. */
function handlePreviewEnd(account: Account, session: ReaderSession): void {
  const progress = getSavedProgress(account, session.document);
  if (progress && !progress.isAtEnd) {
    session.store.setState({ returnPosition: resolveAnchor(session.document, progress.anchor) });
  }
}

/** Opens `document` once: a content update applies at the next opening, not during reading. */
export function useReaderSession(document: TopicDocument, target: TopicTarget): ReaderSession {
  const account = useAccount();
  const [session] = useState(() => openReaderSession(account, document, target));

  useFocusEffect(
    useCallback(() => {
      recordOpening(account, session);
      const unsubscribe = session.store.subscribe((state, previousState) => {
        if (previousState.isPreview && !state.isPreview) handlePreviewEnd(account, session);
      });
      const timer = setInterval(session.flushScroll, SAVE_INTERVAL_MS);
      const subscription = AppState.addEventListener('change', session.flushScroll);
      return () => {
        clearInterval(timer);
        subscription.remove();
        session.flushScroll();
        unsubscribe();
      };
    }, [account, session]),
  );

  // An opened topic must work offline, including its quiz and the figures not yet scrolled to.
  useEffect(() => {
    const { blocks, subjectId } = session.document;
    const figurePaths = blocks.flatMap((block) =>
      block.kind === 'figure' && block.image ? [block.image.path] : [],
    );
    void Promise.allSettled(
      [...figurePaths, getQuizPath(subjectId)].map(account.content.locateFile),
    );
  }, [account, session]);

  return session;
}
