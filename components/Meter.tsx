import { clamp } from '@shopbell/shared/numbers/arithmetic';
import { clsx } from 'clsx';
import { View } from 'react-native';

const fills = { brand: 'bg-brand', star: 'bg-star', positive: 'bg-positive', danger: 'bg-danger' };

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  tone?: keyof typeof fills;
}

export function Meter({ label, share, tone = 'brand' }: Props) {
  const percent = Math.round(clamp(share, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-sunken"
    >
      <View className={clsx('h-full rounded-full', fills[tone])} style={{ width: `${percent}%` }} />
    </View>
  );
}
