import { Rect } from 'react-native-svg';
import { usePalette } from '../../theme/PaletteScope';
import { ChartFrame, type ChartProps } from './ChartFrame';
import type { ChartPoint, Plot } from './plot';

/** Keeps the axis in whole numbers when the counts are tiny. */
const LOWEST_TOP = 3;
const WIDEST_BAR = 30;
const BAR_SHARE = 0.72;
const PENDING_HEIGHT = 22;

/** A partial bar is pale and outlined. A point without a value is a dotted stub. */
export function BarChart(chart: ChartProps) {
  const top = Math.max(LOWEST_TOP, ...chart.points.map(({ value }) => value ?? 0));
  return (
    <ChartFrame {...chart} domain={[0, top]}>
      {(plot, touched) =>
        chart.points.map(point => (
          <Bar key={point.key} plot={plot} point={point} touched={point === touched} />
        ))
      }
    </ChartFrame>
  );
}

function Bar({ plot, point, touched }: { plot: Plot; point: ChartPoint; touched: boolean }) {
  const { brand, muted, surface } = usePalette();
  const { value, partial } = point;
  const width = Math.min(WIDEST_BAR, plot.slotWidth * BAR_SHARE);
  const height = value === null ? PENDING_HEIGHT : plot.y(0) - plot.y(value);
  const shape = {
    x: plot.x(point) - width / 2,
    y: plot.y(0) - height,
    width,
    height,
    rx: Math.min(5, width / 2.5),
  };
  if (value === null) return <Rect {...shape} fill="none" stroke={muted} strokeDasharray="2 2" />;
  if (touched) return <Rect {...shape} fill={brand} />;
  const tint = partial ? { fillOpacity: 0.12, stroke: brand } : { fillOpacity: 0.55 };
  return (
    <>
      {/* Keeps the grid from showing through the tint. */}
      <Rect {...shape} fill={surface} />
      <Rect {...shape} {...tint} fill={brand} />
    </>
  );
}
