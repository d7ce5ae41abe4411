import { clsx } from 'clsx';
import { View, type TextProps } from 'react-native';
import { Text } from '../Text';
import type { ChartPoint, Plot } from './plot';

const MOST_LABELLED_ONE_BY_ONE = 7;
const HALF_A_LINE = 9;
const MIDDLE_LABEL_WIDTH = 80;
/** Narrower than this, three dates would touch. */
const ROOM_FOR_THREE = 200;

// The plot does not grow with the phone's text size, so neither can its labels.
const Label = (props: TextProps) => (
  <Text variant="caption" tone="muted" allowFontScaling={false} {...props} />
);

export function ValueLabels({ plot }: { plot: Plot }) {
  return plot.ticks.map(({ y, label }) => (
    <Label key={y} className="absolute left-0" style={{ top: y - HALF_A_LINE }}>
      {label}
    </Label>
  ));
}

/** A few points each get a label. Of many, the first, the middle and the last do. */
export function PointLabels({ plot, points }: { plot: Plot; points: ChartPoint[] }) {
  const few = points.length <= MOST_LABELLED_ONE_BY_ONE;
  const ends = points.filter((_, place) => place === 0 || place === points.length - 1);
  const middle = points[Math.floor((points.length - 1) / 2)];
  return (
    <View className="flex-row justify-between" style={{ paddingLeft: plot.left }}>
      {(few ? points : ends).map(({ key, axisLabel }) => (
        <Label key={key} className={clsx(few && 'flex-1 text-center')}>
          {axisLabel}
        </Label>
      ))}
      {!few && middle && plot.width - plot.left >= ROOM_FOR_THREE && (
        <Label
          className="absolute text-center"
          style={{ left: plot.x(middle) - MIDDLE_LABEL_WIDTH / 2, width: MIDDLE_LABEL_WIDTH }}
        >
          {middle.axisLabel}
        </Label>
      )}
    </View>
  );
}
