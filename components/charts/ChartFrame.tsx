import { useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { usePalette } from '../../theme/PaletteScope';
import { useWidth } from '../layout/useWidth';
import { Text } from '../Text';
import { PointLabels, ValueLabels } from './AxisLabels';
import { layOutPlot, PLOT_HEIGHT, type ChartPoint, type Plot, type ValueAxis } from './plot';

export interface ChartProps extends Pick<ValueAxis, 'formatTick'> {
  points: ChartPoint[];
  /** What a screen reader says in place of the picture. */
  summary: string;
  /** The point that is read out until one is touched. */
  restingKey?: string;
}

interface Props extends ChartProps, ValueAxis {
  children: (plot: Plot, touched: ChartPoint | undefined) => ReactNode;
}

/** A chart's axes, and the value under a finger. */
export function ChartFrame({ points, summary, restingKey, children, ...axis }: Props) {
  const { rule, muted } = usePalette();
  const { width, onLayout } = useWidth();
  const [touchedKey, setTouchedKey] = useState<string>();
  const touched = points.find(({ key }) => key === (touchedKey ?? restingKey));
  const plot = layOutPlot(points, axis, width);
  const follow = ({ nativeEvent }: GestureResponderEvent) =>
    setTouchedKey(plot.pointAt(nativeEvent.locationX)?.key);

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      className="min-h-[173px] select-none"
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderGrant={follow}
      onResponderMove={follow}
      // The page takes a touch that turns out to be a scroll.
      onResponderTerminate={() => setTouchedKey(undefined)}
    >
      {width > 0 && (
        <View style={{ pointerEvents: 'none' }}>
          <Svg width={width} height={PLOT_HEIGHT}>
            {plot.ticks.map(({ y }) => (
              <Line key={y} x1={plot.left} x2={width} y1={y} y2={y} stroke={rule} />
            ))}
            {touched && (
              <Line
                x1={plot.x(touched)}
                x2={plot.x(touched)}
                y1={12}
                y2={plot.y.range()[0]}
                stroke={muted}
              />
            )}
            {children(plot, touched)}
          </Svg>
          <ValueLabels plot={plot} />
          <PointLabels plot={plot} points={points} />
          {touched && <Readout text={touched.readout} x={plot.x(touched)} width={width} />}
        </View>
      )}
    </View>
  );
}

/** The space beside it is shared as the point divides the chart, so it never leaves the edges. */
function Readout({ text, x, width }: { text: string; x: number; width: number }) {
  return (
    <View className="absolute inset-x-0 top-0 flex-row">
      <View style={{ flexGrow: x }} />
      <View className="shrink rounded-lg bg-strong px-2.5 py-1">
        <Text variant="caption" weight="bold" tone="inverse">
          {text}
        </Text>
      </View>
      <View style={{ flexGrow: width - x }} />
    </View>
  );
}
