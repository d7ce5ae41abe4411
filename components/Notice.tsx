import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { moods, type Mood } from './moods';
import { Text } from './Text';

interface Props {
  message: string;
  title?: string;
  mood?: Mood;
  icon?: Glyph;
  /** Small buttons that act on the notice. */
  children?: ReactNode;
}

export function Notice({ message, title, mood = 'neutral', icon, children }: Props) {
  const { ground, tone } = moods[mood];
  const warns = mood === 'danger' || mood === 'caution';
  return (
    <View
      role={warns ? 'alert' : 'status'}
      className={clsx('flex-row gap-2.5 rounded-field p-3.5', ground)}
    >
      <Icon glyph={icon ?? (warns ? CircleAlert : Info)} tone={tone} size={18} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="small" weight="bold" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" tone={tone}>
          {message}
        </Text>
        {children ? <View className="mt-2 max-w-full gap-2 self-start">{children}</View> : null}
      </View>
    </View>
  );
}
