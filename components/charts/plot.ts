import { clamp } from '@shopbell/shared/numbers/arithmetic';
import { scaleBand, scaleLinear } from 'd3-scale';
import { widthInEms } from './textWidth';

export const PLOT_HEIGHT = 156;
/** Room above the highest line for the value under a finger. */
const READOUT_HEIGHT = 36;
const BASELINE = PLOT_HEIGHT - 6;
const AXIS_FONT_SIZE = 12;
const AXIS_GAP = 8;
const TICKS_WANTED = 3;

export interface ChartPoint {
  /** Unique in its chart. */
  key: string;
  /** Null where there is nothing to draw yet. */
  value: number | null;
  /** It stands for less time than its neighbours. */
  partial?: boolean;
  axisLabel: string;
  /** Shown while it is touched. */
  readout: string;
}

export interface ValueAxis {
  /** The least that the axis covers. It is widened to round numbers. */
  domain: [number, number];
  formatTick: (value: number) => string;
}

export type Plot = ReturnType<typeof layOutPlot>;

export function layOutPlot(points: ChartPoint[], { domain, formatTick }: ValueAxis, width: number) {
  const y = scaleLinear(domain, [BASELINE, READOUT_HEIGHT]).nice(TICKS_WANTED);
  const ticks = y.ticks(TICKS_WANTED).map(value => ({ y: y(value), label: formatTick(value) }));
  const left = Math.max(...ticks.map(({ label }) => widthInEms(label))) * AXIS_FONT_SIZE + AXIS_GAP;
  const keys = points.map(({ key }) => key);
  const slots = scaleBand(keys, [left, width]);
  const slotWidth = slots.bandwidth();
  return {
    width,
    left,
    ticks,
    slotWidth,
    y,
    x: ({ key }: ChartPoint) => (slots(key) ?? left) + slotWidth / 2,
    pointAt: (x: number) => points[clamp(Math.floor((x - left) / slotWidth), 0, points.length - 1)],
  };
}
