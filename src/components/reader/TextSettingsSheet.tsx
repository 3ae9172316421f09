import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Sheet, Text } from '@/components/ui';
import { FONTS, PALETTES, type ThemeName } from '@/constants/theme';
import { useAccount } from '@/lib/account/context';
import { FONT_SIZE_RANGE } from '@/lib/stores/preferences-store';

const PAGE_COLOURS = [
  { value: 'app', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'sepia', label: 'Sepia' },
  { value: 'dark', label: 'Dark' },
] as const;

interface TextSettingsSheetProps {
  appThemeName: ThemeName;
  isOpen: boolean;
  onClose(): void;
}

export function TextSettingsSheet({ appThemeName, ...sheetProps }: TextSettingsSheetProps) {
  const { preferences } = useAccount();
  const { fontSize, readerTheme } = useStore(preferences);
  const { min, max, step } = FONT_SIZE_RANGE;

  return (
    <Sheet title="Text settings" hasScrim={false} {...sheetProps}>
      <View className="flex-row items-center gap-2">
        <Button
          variant="secondary"
          label="A−"
          aria-label="Smaller text"
          className="flex-1"
          disabled={fontSize <= min}
          onPress={() => preferences.setState({ fontSize: fontSize - step })}
        />
        <Text variant="heading" aria-live="polite" className="flex-1 text-center">
          {fontSize} pt
        </Text>
        <Button
          variant="secondary"
          label="A+"
          aria-label="Larger text"
          className="flex-1"
          disabled={fontSize >= max}
          onPress={() => preferences.setState({ fontSize: fontSize + step })}
        />
      </View>
      <View role="radiogroup" aria-label="Page colour" className="flex-row gap-2">
        {PAGE_COLOURS.map(({ value, label }) => {
          const { surface, ink } = PALETTES[value === 'app' ? appThemeName : value];
          const isSelected = value === readerTheme;
          return (
            <Pressable
              key={value}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => preferences.setState({ readerTheme: value })}
              className={`flex-1 items-center rounded-md active:opacity-70 ${isSelected ? 'border-[3px] border-info py-2' : 'border border-line py-2.5'}`}
              style={{ backgroundColor: surface }}
            >
              <Text variant="title" style={{ color: ink, fontFamily: FONTS.reading }}>
                Aa
              </Text>
              <Text variant="caption" style={{ color: ink }}>
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Sheet>
  );
}
