import type { RecordOf } from '@plinth/domain/records/record';
import { searchPatients, type PatientIndexEntry } from '@plinth/domain/records/search';
import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';
import { ResultList } from '@/components/library/ResultList';
import { ScreenScroll } from '@/components/shell/Screen';
import { Button, EmptyState, QueryState, SearchField } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { usePatientIndex } from '@/lib/records/queries';
import { showErrorToast } from '@/lib/toast';
import { PatientRow } from './PatientRow';
import { SyncStatusButton } from './sync/SyncStatus';

interface PatientListProps {
  onSelect(patient: RecordOf<'patient'>): void;
  onCreate(): void;
}

function SearchableList({
  index,
  onSelect,
  onCreate,
}: PatientListProps & { index: PatientIndexEntry[] }) {
  const [query, setQuery] = useState('');
  const refresh = useMutation({ mutationFn: useAccount().records.sync, onError: showErrorToast });
  return (
    <>
      <View className="px-gutter pt-1">
        <View className="flex-row gap-2">
          <SearchField
            label="Search patients"
            value={query}
            onChangeText={setQuery}
            className="flex-1"
          />
          <Button icon={Plus} label="New" aria-label="New patient" onPress={onCreate} />
        </View>
        <SyncStatusButton />
      </View>
      <ResultList
        testID="patient-list"
        criteriaKey={query}
        data={searchPatients(index, query)}
        keyExtractor={(patient) => patient.id}
        renderItem={({ item }) => <PatientRow patient={item} onPress={() => onSelect(item)} />}
        refreshing={refresh.isPending}
        onRefresh={() => refresh.mutate()}
        ListEmptyComponent={
          <View className="px-gutter">
            <EmptyState
              icon={SearchX}
              title="No patients match"
              description="Search by part of a name or a complaint."
            />
          </View>
        }
      />
    </>
  );
}

export function PatientList({ onSelect, onCreate }: PatientListProps) {
  return (
    <QueryState query={usePatientIndex()}>
      {(index) =>
        index.length > 0 ? (
          <SearchableList index={index} onSelect={onSelect} onCreate={onCreate} />
        ) : (
          <ScreenScroll>
            <EmptyState
              icon={Users}
              title="No patients yet — add your first"
              description="Records are encrypted on this phone and work without a connection."
              action={{ label: 'New patient', onPress: onCreate }}
            />
            <SyncStatusButton />
          </ScreenScroll>
        )
      }
    </QueryState>
  );
}
