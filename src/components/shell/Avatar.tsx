import { View } from 'react-native';
import { Text } from '@/components/ui';

function getInitials(name: string): string {
  // Array.from keeps a surrogate pair together.
  const [firstInitial, ...otherInitials] = name.split(' ').map((word) => Array.from(word)[0]);
  return [firstInitial, otherInitials.at(-1)].join('').toUpperCase();
}

export function Avatar({ name, size }: { name: string; size: number }) {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-accent"
      style={{ width: size, height: size }}
    >
      <Text variant={size > 48 ? 'title' : 'label'} color="onAccent" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
