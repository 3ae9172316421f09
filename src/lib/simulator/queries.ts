import type { ScenarioListItem, SimulatorSession } from '@plinth/domain/simulator/session';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useAccount } from '../account/context';
import type { Account } from '../account/open-account';
import type { OutgoingMessage } from '../hooks/use-chat';

const SCENARIOS_KEY = ['simulator', 'scenarios'];

const getSessionKey = (sessionId: string) => ['simulator', 'session', sessionId];
const getSessionUrl = (sessionId: string) => `/ai/simulator/${encodeURIComponent(sessionId)}`;

export function useScenarios() {
  const { api } = useAccount();
  return useQuery({
    queryKey: SCENARIOS_KEY,
    queryFn: () => api.get<{ scenarios: ScenarioListItem[] }>('/ai/scenarios'),
    // Refetches when the user returns from an interview.
    subscribed: useIsFocused(),
  });
}

export function useSimulatorSession(sessionId: string) {
  const { api } = useAccount();
  return useQuery({
    queryKey: getSessionKey(sessionId),
    queryFn: () => api.get<SimulatorSession>(getSessionUrl(sessionId)),
  });
}

/** Every write returns the whole session, which replaces the cached one. */
async function postToSession({ api, queryClient }: Account, url: string, body?: object) {
  const session = await api.post<SimulatorSession>(url, body);
  const queryKey = getSessionKey(session.id);
  // A read that began before the write would otherwise overwrite its result.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, session);
  return session;
}

export function startSession(account: Account, scenarioId: string) {
  return postToSession(account, '/ai/simulator', { scenarioId });
}

export function finishSession(account: Account, sessionId: string) {
  return postToSession(account, `${getSessionUrl(sessionId)}/finish`);
}

/** Returns the text of the patient's reply. */
export async function sendMessage(account: Account, sessionId: string, message: OutgoingMessage) {
  const session = await postToSession(account, `${getSessionUrl(sessionId)}/messages`, message);
  return session.messages.at(-1)!.text;
}
