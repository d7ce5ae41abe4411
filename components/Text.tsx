import { clsx } from 'clsx';
import { Text as NativeText, type TextProps } from 'react-native';

const variants = {
  hero: 'font-display font-bold text-hero',
  figure: 'font-display font-bold text-figure',
  title: 'font-display font-bold text-title',
  section: 'font-display font-bold text-section',
  body: 'font-text text-body',
  small: 'font-text text-small',
  caption: 'font-text text-caption',
};

const weights = { semibold: 'font-semibold', bold: 'font-bold' };

const tones = {
  strong: 'text-strong',
  muted: 'text-muted',
  brand: 'text-brand',
  inverse: 'text-inverse',
  positive: 'text-positive',
  caution: 'text-caution',
  danger: 'text-danger',
};

export type TextTone = keyof typeof tones;

interface Props extends TextProps {
  variant?: keyof typeof variants;
  weight?: keyof typeof weights;
  tone?: TextTone;
}

export function Text({ variant = 'body', weight, tone = 'strong', className, ...rest }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      lineBreakStrategyIOS="standard"
      className={clsx(variants[variant], weight && weights[weight], tones[tone], className)}
      {...rest}
    />
  );
}
