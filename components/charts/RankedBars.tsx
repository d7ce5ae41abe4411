import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Meter } from '../Meter';
import { Touchable } from '../Touchable';
import { FactRow } from './FactRow';

const ROW = 'min-h-11 flex-row items-center gap-2 py-1.5';

interface Props extends Pick<ComponentProps<typeof Meter>, 'tone'> {
  rows: { label: string; count: number; onPress?: () => void }[];
  /** The count of a full bar. */
  whole: number;
  formatCount: (count: number) => string;
}

/** Counts as bars, each of which may open what it counts. */
export function RankedBars({ rows, whole, formatCount, tone }: Props) {
  return (
    <View>
      {rows.map(({ label, count, onPress }) => {
        const bar = (
          <View aria-hidden={onPress !== undefined} className="flex-1 gap-1">
            <FactRow label={label} value={formatCount(count)} />
            <Meter label={label} share={count / whole} tone={tone} />
          </View>
        );
        return onPress ? (
          <Touchable
            key={label}
            aria-label={`${label}: ${formatCount(count)}`}
            disabled={count === 0}
            onPress={onPress}
            className={ROW}
          >
            {bar}
            <Icon glyph={ChevronRight} tone="muted" size={18} />
          </Touchable>
        ) : (
          <View key={label} className={ROW}>
            {bar}
          </View>
        );
      })}
    </View>
  );
}
