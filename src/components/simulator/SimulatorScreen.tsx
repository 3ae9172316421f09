import type { Assessment, SimulatorSession } from '@plinth/domain/simulator/session';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { AiNotice } from '@/components/ai/AiNotice';
import { NotFoundScreen } from '@/components/shell/NotFound';
import { Screen, ScreenScroll } from '@/components/shell/Screen';
import { Notice, QueryState, SegmentedControl } from '@/components/ui';
import { hasErrorCode } from '@/lib/api/errors';
import { useSimulatorSession } from '@/lib/simulator/queries';
import { AssessmentReport } from './AssessmentReport';
import { Conversation } from './Conversation';
import { Interview } from './Interview';
import { StartButton } from './StartButton';

const TABS = [
  { value: 'assessment', label: 'Assessment' },
  { value: 'conversation', label: 'Conversation' },
] as const;

function FinishedInterview({
  session,
  assessment,
}: {
  session: SimulatorSession;
  assessment: Assessment;
}) {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('assessment');
  return (
    <Screen title={session.scenario.title}>
      <View className="px-gutter pb-2">
        <SegmentedControl label="Finished interview" options={TABS} value={tab} onChange={setTab} />
      </View>
      <ScreenScroll key={tab}>
        {session.remainingMessageCount === 0 && (
          <Notice message="That was your last message, so the interview has ended." />
        )}
        {tab === 'assessment' ? (
          <AssessmentReport assessment={assessment} />
        ) : (
          <>
            <Conversation session={session} />
            <AiNotice />
          </>
        )}
        <StartButton
          label="Try this patient again"
          scenarioId={session.scenario.id}
          onStarted={(sessionId) => router.replace(`/simulator/${sessionId}`)}
        />
      </ScreenScroll>
    </Screen>
  );
}

export function SimulatorScreen({ sessionId }: { sessionId: string }) {
  const query = useSimulatorSession(sessionId);
  const { data: session, error } = query;

  if (session?.assessment)
    return <FinishedInterview session={session} assessment={session.assessment} />;
  if (session) return <Interview session={session} />;
  if (hasErrorCode(error, 'not_found') || hasErrorCode(error, 'invalid_request'))
    return <NotFoundScreen />;
  return (
    <Screen title="Simulator">
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
