import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export function Monogram({ name }: { name: string }) {
  const initial = /[\p{L}\p{N}]/u.exec(name)?.[0].toUpperCase();
  return (
    <View aria-hidden className="h-11 w-11 items-center justify-center rounded-field bg-sunken">
      {initial ? (
        <Text variant="section" allowFontScaling={false}>
          {initial}
        </Text>
      ) : (
        <Icon glyph={UserRound} tone="muted" />
      )}
    </View>
  );
}
