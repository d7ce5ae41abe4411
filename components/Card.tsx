import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { elevation } from '../theme/elevation';
import { Touchable } from './Touchable';

const grounds = { surface: 'bg-surface', sunken: 'bg-sunken', brand: 'bg-brand' };

interface Props {
  children: ReactNode;
  ground?: keyof typeof grounds;
  onPress?: () => void;
  className?: string;
}

export function Card({ ground = 'surface', onPress, className, children }: Props) {
  const look = {
    className: clsx('rounded-card p-4', grounds[ground], className),
    style: ground === 'surface' ? elevation.resting : undefined,
    children,
  };
  return onPress ? <Touchable {...look} onPress={onPress} /> : <View {...look} />;
}
