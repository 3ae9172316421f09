import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card, Heading, IconTile, Text, type IconComponent } from '@/components/ui';
import type { Tone } from '@/constants/theme';

interface DetailCardProps extends PropsWithChildren {
  title: string;
  icon: IconComponent;
  tone?: Tone;
}

export function DetailCard({ title, icon, tone, children }: DetailCardProps) {
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-2.5">
        <IconTile icon={icon} tone={tone} size={32} />
        <Heading className="flex-1">{title}</Heading>
      </View>
      {children}
    </Card>
  );
}

export function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View className="gap-0.5">
      <Text variant="overline" color="muted">
        {label}
      </Text>
      <Text>{value}</Text>
    </View>
  );
}

/** Short figures side by side, such as a hold time and repetitions. */
export function StatRow({ stats }: { stats: { label: string; value: string }[] }) {
  return (
    <Card className="flex-row flex-wrap gap-2">
      {stats.map(({ label, value }) => (
        <View key={label} accessible className="grow items-center">
          <Text variant="heading" color="accent">
            {value}
          </Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

export function TextList({ items, isNumbered }: { items: string[]; isNumbered?: boolean }) {
  return (
    <View role="list" className="gap-2">
      {items.map((item, index) => (
        <View key={index} role="listitem" className="flex-row gap-2">
          <Text color="muted" className={isNumbered ? 'min-w-5' : ''}>
            {isNumbered ? `${index + 1}.` : '•'}
          </Text>
          <Text className="flex-1">{item}</Text>
        </View>
      ))}
    </View>
  );
}
