import { View } from 'react-native';
import { useWidth } from '../layout/useWidth';
import { Text, type TextTone } from '../Text';
import { widthInEms } from './textWidth';

const fullSizes = { hero: 36, figure: 30, title: 24 };

interface Props {
  value: string;
  variant?: keyof typeof fullSizes;
  tone?: TextTone;
  centred?: boolean;
}

/** A large number on one line. It shrinks to fit, since a number that is cut or wrapped misleads. */
export function Figure({ value, variant = 'figure', tone, centred }: Props) {
  const { width, onLayout } = useWidth();
  const fontSize = Math.min(fullSizes[variant], width ? width / widthInEms(value) : Infinity);
  return (
    <View onLayout={onLayout} className="self-stretch">
      <Text
        variant={variant}
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ fontSize, textAlign: centred ? 'center' : 'left' }}
      >
        {value}
      </Text>
    </View>
  );
}
