import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  skinColorNames,
  unreadableColor,
  type SkinColorName,
  type SkinColors,
} from '@shopbell/shared/skins/colors';
import {
  hueNames,
  nearestHue,
  sampleOf,
  shadesOf,
  type Hue,
} from '@shopbell/shared/skins/swatches';
import { Card } from '../../components/Card';
import { Segments } from '../../components/Segments';
import { SwatchRow } from './SwatchRow';

export interface ColorsProps {
  value: SkinColors;
  onChange: (colors: SkinColors) => void;
}

export function ColorPicker({ value: colors, onChange }: ColorsProps) {
  const { t } = useTranslation();
  const [name, setName] = useState<SkinColorName>('brand');
  const hue = nearestHue(colors[name]);
  const withColor = (color: string) => ({ ...colors, [name]: color });

  function pickHue(picked: Hue) {
    const shades = shadesOf(picked, name).map(withColor);
    const readable = shades.filter(shade => unreadableColor(shade) !== name);
    const middling = readable[Math.floor(readable.length / 2)] ?? shades[0];
    if (middling) onChange(middling);
  }

  return (
    <Card className="gap-3">
      <Segments
        label={t('skins.colors.title')}
        options={skinColorNames.map(value => ({ value, label: t(`skins.colors.names.${value}`) }))}
        value={name}
        onChange={setName}
      />
      <SwatchRow
        label={t('skins.colors.hue')}
        options={hueNames.map(value => ({ value, label: t(`skins.colors.hues.${value}`) }))}
        value={hue}
        onChange={pickHue}
        colorOf={sampleOf}
      />
      <SwatchRow
        label={t('skins.colors.lightness')}
        options={shadesOf(hue, name).map((value, place) => ({
          value,
          label: t('skins.colors.shade', { level: place + 1 }),
        }))}
        value={colors[name]}
        onChange={color => onChange(withColor(color))}
        colorOf={color => color}
      />
    </Card>
  );
}
