import { useLocalSearchParams } from 'expo-router';
import { DailyCaseScreen } from '@/components/daily-case/DailyCaseScreen';

export default function DailyCaseRoute() {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  return <DailyCaseScreen initialTab={tab === 'ranking' ? 'ranking' : 'case'} />;
}
