import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { moods, type Mood } from './moods';
import { Text } from './Text';

interface Props {
  icon: Glyph;
  title: string;
  message?: string;
  mood?: Mood;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands in the middle of a space that has nothing else to show: empty, failed or finished. */
export function Placard({ icon, title, message, mood = 'brand', children }: Props) {
  const { ground, tone } = moods[mood];
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-10">
      <View className={clsx('mb-2 h-16 w-16 items-center justify-center rounded-full', ground)}>
        <Icon glyph={icon} tone={tone} size={28} />
      </View>
      <Text role="heading" variant="section" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {children ? <View className="mt-3 max-w-full gap-2">{children}</View> : null}
    </View>
  );
}
