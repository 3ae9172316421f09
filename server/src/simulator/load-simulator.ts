import { createClassifier } from '@plinth/domain/intents/classifier';
import { SERVER_SIMULATOR_PATH, type SimulatorContent } from '@plinth/domain/simulator/session';
import { memoize } from 'es-toolkit/function';
import { loadTextAnalyzer, readServerFile } from '../pack/server-files';

/** Loads on first use, once per `contentDirectory`. */
export const loadSimulator = memoize(async (contentDirectory: string) => {
  const [{ scenarios, model }, { analyzeText }] = await Promise.all([
    readServerFile<SimulatorContent>(contentDirectory, SERVER_SIMULATOR_PATH),
    loadTextAnalyzer(contentDirectory),
  ]);
  return { scenarios, classifyText: createClassifier(model, analyzeText) };
});
