import { isAnswered, type DailyCase } from '@plinth/domain/daily-case/daily-case';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { View } from 'react-native';
import { StreakBadge } from '@/components/daily-case/StreakBadge';
import { Card, Icon, IconTile, Text } from '@/components/ui';
import { useDailyCase } from '@/lib/daily-case/queries';
import { useToday } from '@/lib/hooks/use-today';

function getDetail(dailyCase: DailyCase | undefined): string {
  if (!dailyCase) return 'One question, with full reasoning';
  return isAnswered(dailyCase) ? 'Answered · see the reasoning' : dailyCase.patient;
}

/** Renders from device state at once, and adds the case's title when it has loaded. */
export function DailyCaseCard() {
  const today = useToday();
  const dailyCase = useDailyCase(today).data;
  const isComplete = dailyCase !== undefined && isAnswered(dailyCase);
  return (
    <Card
      testID="daily-case-card"
      className="gap-2.5"
      onPress={() => router.navigate('/daily-case')}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="overline" color="info">
          Daily case
        </Text>
        <StreakBadge today={today} />
      </View>
      <View className="flex-row items-center gap-3">
        <IconTile
          icon={isComplete ? CircleCheck : Stethoscope}
          tone={isComplete ? 'success' : 'info'}
        />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{dailyCase?.title ?? "Meet today's patient"}</Text>
          <Text variant="small" color="muted" numberOfLines={1}>
            {getDetail(dailyCase)}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="muted" size={18} />
      </View>
    </Card>
  );
}
