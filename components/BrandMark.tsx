import Svg, { G, Path, Rect } from 'react-native-svg';
import { lightPalette } from '../theme/palettes';

const { brand, canvas, marker } = lightPalette;

/** The bell over a shop's door, as on the app's icon. */
export function BrandMark({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 512 512">
      <Rect width={512} height={512} rx={116} fill={brand} />
      <Path
        d="M116 420V232a140 140 0 0 1 280 0v188M88 420h336M256 96v70"
        fill="none"
        stroke={canvas}
        strokeWidth={24}
        strokeLinecap="round"
      />
      <G transform="rotate(-9 256 240)">
        <Path
          fill={canvas}
          d="M256 160c-42 0-64 32-64 72 0 30-7 44-20 58-8 9-2 22 10 22h148c12 0 18-13 10-22-13-14-20-28-20-58 0-40-22-72-64-72z"
        />
        <Path fill={marker} d="M229 326h54a27 27 0 0 1-54 0z" />
      </G>
    </Svg>
  );
}
