import { SavedButton } from '@/components/saved/SavedButton';
import { SearchLauncher } from '@/components/search/SearchLauncher';
import { ScreenScroll } from '@/components/shell/Screen';
import { TabScreen } from '@/components/shell/TabScreen';
import { Heading } from '@/components/ui';
import { useProfile } from '@/lib/account/context';
import { DailyCaseCard } from './DailyCaseCard';
import { ReadingCard } from './ReadingCard';
import { Shortcuts } from './Shortcuts';
import { StudyPathCard } from './StudyPathCard';

function getGreeting(hour: number): string {
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function HomeScreen() {
  const { displayName } = useProfile();
  return (
    <TabScreen title="Plinth" actions={<SavedButton />}>
      <ScreenScroll>
        <Heading variant="title" numberOfLines={2}>
          {getGreeting(new Date().getHours())}, {displayName}
        </Heading>
        <ReadingCard />
        <SearchLauncher />
        <Shortcuts />
        <DailyCaseCard />
        <StudyPathCard />
      </ScreenScroll>
    </TabScreen>
  );
}
