import { useLocalSearchParams } from 'expo-router';
import { CaseChatScreen } from '@/components/case-chat/CaseChatScreen';

export default function CaseChatRoute() {
  const { date } = useLocalSearchParams<{ date: string }>();
  return <CaseChatScreen date={date} />;
}
