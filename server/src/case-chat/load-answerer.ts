import { createCaseAnswerer } from '@plinth/domain/case-chat/answer-question';
import {
  SERVER_CASE_CHAT_MODEL_PATH,
  type CaseChatIntent,
} from '@plinth/domain/case-chat/case-chat';
import { createClassifier, type IntentModel } from '@plinth/domain/intents/classifier';
import { memoize } from 'es-toolkit/function';
import { loadLibrary, loadTextAnalyzer, readServerFile } from '../pack/server-files';

/** Loads on first use, once per `contentDirectory`. */
export const loadCaseAnswerer = memoize(async (contentDirectory: string) => {
  const [library, model, { analyzeText }] = await Promise.all([
    loadLibrary(contentDirectory),
    readServerFile<IntentModel<CaseChatIntent>>(contentDirectory, SERVER_CASE_CHAT_MODEL_PATH),
    loadTextAnalyzer(contentDirectory),
  ]);
  return createCaseAnswerer(library, createClassifier(model, analyzeText));
});
