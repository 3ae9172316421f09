import { View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { MARK_PATHS } from '@/constants/brand';
import { PALETTES } from '@/constants/theme';

export function BrandMark({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={26} fill={PALETTES.light.accent} />
        {MARK_PATHS.map((path) => (
          <Path key={path.d} {...path} />
        ))}
      </Svg>
    </View>
  );
}
