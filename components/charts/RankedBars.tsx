import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Meter } from '../Meter';
import { Touchable } from '../Touchable';
import { FactRow } from './FactRow';

interface Props extends Pick<ComponentProps<typeof Meter>, 'tone'> {
  rows: { label: string; count: number; onPress: () => void }[];
  /** The count of a full bar. */
  whole: number;
  formatCount: (count: number) => string;
}

/** Counts as bars, each of which opens what it counts. */
export function RankedBars({ rows, whole, formatCount, tone }: Props) {
  return (
    <View>
      {rows.map(({ label, count, onPress }) => (
        <Touchable
          key={label}
          aria-label={`${label}: ${formatCount(count)}`}
          disabled={count === 0}
          onPress={onPress}
          className="min-h-11 flex-row items-center gap-2 py-1.5"
        >
          <View aria-hidden className="flex-1 gap-1">
            <FactRow label={label} value={formatCount(count)} />
            <Meter label={label} share={count / whole} tone={tone} />
          </View>
          <Icon glyph={ChevronRight} tone="muted" size={18} />
        </Touchable>
      ))}
    </View>
  );
}
