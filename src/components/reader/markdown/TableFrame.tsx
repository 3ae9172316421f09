import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Icon, Text } from '@/components/ui';
import { useTypography } from './typography';

interface TableFrameProps extends PropsWithChildren {
  isScrollable: boolean;
  /** The horizontal offset to show: the column of the active find match, or 0. */
  scrollX: number;
}

export function TableFrame({ isScrollable, scrollX, children }: TableFrameProps) {
  const { styles } = useTypography();
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollX, animated: false });
  }, [scrollX]);

  const table = <View role="table">{children}</View>;
  if (!isScrollable) return <View style={styles.tableFrame}>{table}</View>;
  return (
    <View className="gap-1.5">
      <View aria-hidden className="flex-row items-center justify-end gap-1.5">
        <Icon icon={MoveHorizontal} color="muted" size={14} />
        <Text variant="caption" color="muted">
          Scroll for more columns
        </Text>
      </View>
      <View style={styles.tableFrame}>
        <ScrollView ref={scrollViewRef} horizontal tabIndex={0} testID="table-scroll">
          {table}
        </ScrollView>
      </View>
    </View>
  );
}
