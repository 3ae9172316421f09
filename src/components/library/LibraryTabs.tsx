import { LIBRARY_TABS, libraryTabSchema, type LibraryTab } from '@plinth/domain/library/tabs';
import { useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Text } from '@/components/ui';

/** Keeps part of the previous tab in view, which shows that the strip scrolls. */
const SELECTED_TAB_INSET = 110;

interface LibraryTabsProps {
  selectedTab: LibraryTab;
  onSelect(tab: LibraryTab): void;
}

export function LibraryTabs({ selectedTab, onSelect }: LibraryTabsProps) {
  const scrollRef = useRef<ScrollView>(null);
  const [offsetByTab, setOffsetByTab] = useState<Partial<Record<LibraryTab, number>>>({});
  const selectedOffset = offsetByTab[selectedTab] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_TAB_INSET) });
  }, [selectedOffset]);

  return (
    <View className="border-b border-line">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" aria-label="Library sections" className="flex-row px-1">
          {libraryTabSchema.options.map((tab) => {
            const isSelected = tab === selectedTab;
            return (
              <Pressable
                key={tab}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onSelect(tab)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setOffsetByTab((offsets) => ({ ...offsets, [tab]: layout.x }))
                }
                className={`min-h-11 justify-center border-b-[3px] px-3.5 active:opacity-70 ${isSelected ? 'border-accent' : 'border-page'}`}
              >
                <Text variant="label" color={isSelected ? 'accent' : 'muted'}>
                  {LIBRARY_TABS[tab].label}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
