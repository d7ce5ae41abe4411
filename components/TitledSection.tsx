import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Detail } from './Detail';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  /** Beside the title, such as a badge or a quiet button. */
  aside?: ReactNode;
  children: ReactNode;
}

export function TitledSection({ title, detail, aside, children }: Props) {
  return (
    <View className="gap-3">
      <View className="gap-0.5">
        <View className="flex-row items-center justify-between gap-3">
          <Text role="heading" variant="section" className="shrink">
            {title}
          </Text>
          {aside ? <View>{aside}</View> : null}
        </View>
        <Detail text={detail} />
      </View>
      {children}
    </View>
  );
}
