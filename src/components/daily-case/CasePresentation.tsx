import { CLINICAL_AREA_LABELS } from '@plinth/domain/content/vocabulary';
import { isAnswered, type DailyCase } from '@plinth/domain/daily-case/daily-case';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import { Badge, Card, Heading, Text } from '@/components/ui';
import { StreakBadge } from './StreakBadge';

export function CasePassage({ title, text }: { title: string; text: string }) {
  return (
    <View className="gap-1">
      <Heading level={3} variant="overline" color="info">
        {title}
      </Heading>
      <Text>{text}</Text>
    </View>
  );
}

/** The part of a case that precedes its options. */
export function CasePresentation({ dailyCase }: { dailyCase: DailyCase }) {
  const { date, area, title, patient, history, question } = dailyCase;
  return (
    <>
      <View className="gap-1.5">
        <Text variant="overline" color="muted">
          {format(parseISO(date), 'EEEE d MMMM')}
        </Text>
        <Heading testID="case-title" variant="title">
          {title}
        </Heading>
        <View className="flex-row flex-wrap gap-2">
          <StreakBadge today={date} />
          {/* An area such as "Medical and urgent" would reveal the answer. */}
          {isAnswered(dailyCase) && <Badge label={CLINICAL_AREA_LABELS[area]} />}
        </View>
      </View>
      <Card className="gap-3">
        <CasePassage title="Patient" text={patient} />
        <CasePassage title="History" text={history} />
      </Card>
      <Heading>{question}</Heading>
    </>
  );
}
