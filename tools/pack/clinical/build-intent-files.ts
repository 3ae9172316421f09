import { SERVER_CASE_CHAT_MODEL_PATH } from '@plinth/domain/case-chat/case-chat';
import { createTextAnalyzer } from '@plinth/domain/clinical-text/analyzer';
import type { Lexicon } from '@plinth/domain/content/lexicon';
import { trainIntentModel } from '@plinth/domain/intents/train';
import { SERVER_SIMULATOR_PATH, type SimulatorContent } from '@plinth/domain/simulator/session';
import type { Content } from '../../content/load-content';
import { listEntries } from '../../content/source-reader';
import { createJsonFile, type OutputFile } from '../output-file';

/** Trains the question classifiers. Scenarios hold hidden profiles, so both files are `server`. */
export function buildIntentFiles(content: Content, lexicon: Lexicon): OutputFile[] {
  const { analyzeText } = createTextAnalyzer(lexicon);
  const simulator: SimulatorContent = {
    scenarios: listEntries(content.scenarios),
    model: trainIntentModel(listEntries(content.simulatorQuestions), analyzeText),
  };
  const caseChatModel = trainIntentModel(listEntries(content.caseChatQuestions), analyzeText);
  return [
    createJsonFile(SERVER_SIMULATOR_PATH, simulator, 'server'),
    createJsonFile(SERVER_CASE_CHAT_MODEL_PATH, caseChatModel, 'server'),
  ];
}
