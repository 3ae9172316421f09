import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile, type IconComponent } from './Icon';
import { Heading, Text } from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  description?: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, description, tone, action }: EmptyStateProps) {
  return (
    <Card>
      <View className="items-center gap-3 px-2 py-5">
        <IconTile icon={icon} tone={tone} size={60} />
        <Heading className="text-center">{title}</Heading>
        {description ? (
          <Text variant="small" color="muted" className="max-w-72 text-center">
            {description}
          </Text>
        ) : null}
        {action && <Button {...action} className="mt-1" />}
      </View>
    </Card>
  );
}
