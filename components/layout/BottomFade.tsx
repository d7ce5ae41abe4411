import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../../theme/PaletteScope';

/** Fades out what scrolls behind the dock, so that no half line of text shows under it. */
export function BottomFade({ height }: { height: number }) {
  const { canvas } = usePalette();
  const id = useId();
  return (
    <View className="absolute inset-x-0 bottom-0" style={{ pointerEvents: 'none' }}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={canvas} stopOpacity={0} />
            <Stop offset="0.6" stopColor={canvas} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
