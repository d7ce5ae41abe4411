import { curveMonotoneX, line } from 'd3-shape';
import { Circle, Path } from 'react-native-svg';
import { usePalette } from '../../theme/PaletteScope';
import { ChartFrame, type ChartProps } from './ChartFrame';
import type { ChartPoint, ValueAxis } from './plot';

const hasValue = (point?: ChartPoint): point is ChartPoint & { value: number } =>
  typeof point?.value === 'number';

/** For a level, such as a rating, whose axis need not start at zero. */
export function LineChart(chart: ChartProps & ValueAxis) {
  const { star, surface } = usePalette();
  const drawn = chart.points.filter(hasValue);
  return (
    <ChartFrame {...chart}>
      {({ x, y }, marked) => (
        <>
          <Path
            d={line().curve(curveMonotoneX)(drawn.map(point => [x(point), y(point.value)])) ?? ''}
            fill="none"
            stroke={star}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
          {hasValue(marked) && (
            <Circle cx={x(marked)} cy={y(marked.value)} r={4} fill={star} stroke={surface} />
          )}
        </>
      )}
    </ChartFrame>
  );
}
