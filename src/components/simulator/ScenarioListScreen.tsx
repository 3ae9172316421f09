import {
  CLINICAL_AREA_LABELS,
  clinicalAreaSchema,
  type ClinicalArea,
} from '@plinth/domain/content/vocabulary';
import type { ScenarioListItem } from '@plinth/domain/simulator/session';
import { FlashList } from '@shopify/flash-list';
import { sortBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import { useState } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Chip, ChipRow, QueryState } from '@/components/ui';
import { GUTTER } from '@/constants/theme';
import { useScenarios } from '@/lib/simulator/queries';
import { ScenarioCard } from './ScenarioCard';
import { ScenarioSheet } from './ScenarioSheet';

/** Interviews in progress come first, then the rest from easy to hard. */
function listVisibleScenarios(scenarios: ScenarioListItem[], area: ClinicalArea | null) {
  return sortBy(
    scenarios.filter((scenario) => area === null || scenario.area === area),
    [({ activeSessionId }) => activeSessionId === null, 'difficulty', 'title'],
  );
}

function ScenarioList({ scenarios }: { scenarios: ScenarioListItem[] }) {
  const [selectedArea, setSelectedArea] = useState<ClinicalArea | null>(null);
  const [sheet, setSheet] = useState<{ scenario: ScenarioListItem; isOpen: boolean } | null>(null);

  function openScenario(scenario: ScenarioListItem): void {
    if (scenario.activeSessionId) router.navigate(`/simulator/${scenario.activeSessionId}`);
    else setSheet({ scenario, isOpen: true });
  }

  return (
    <>
      <ChipRow>
        {[null, ...clinicalAreaSchema.options].map((area) => (
          <Chip
            key={area ?? 'all'}
            role="radio"
            label={area ? CLINICAL_AREA_LABELS[area] : 'All'}
            isSelected={area === selectedArea}
            onPress={() => setSelectedArea(area)}
          />
        ))}
      </ChipRow>
      <FlashList
        key={selectedArea}
        data={listVisibleScenarios(scenarios, selectedArea)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ScenarioCard scenario={item} onPress={() => openScenario(item)} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        style={{ marginTop: GUTTER / 2 }}
        contentContainerStyle={{ padding: GUTTER, paddingTop: GUTTER / 2 }}
      />
      {sheet && <ScenarioSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />}
    </>
  );
}

export function ScenarioListScreen() {
  return (
    <Screen title="Simulator">
      <QueryState query={useScenarios()}>
        {({ scenarios }) => <ScenarioList scenarios={scenarios} />}
      </QueryState>
    </Screen>
  );
}
