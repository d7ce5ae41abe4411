import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { paletteOf, type SkinColors } from '@shopbell/shared/skins/colors';
import { Badge } from '../../components/Badge';
import { Stars } from '../../components/Stars';
import { Text } from '../../components/Text';
import { PaletteScope } from '../../theme/PaletteScope';

const modes = ['light', 'dark'] as const;

/** A small screen in a skin's colours, in light and in dark. */
export function ColorPreview({ colors }: { colors: SkinColors }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('skins.preview.label')} className="flex-row gap-3">
      {modes.map(mode => (
        <PaletteScope key={mode} palette={paletteOf(colors, mode)} className="flex-1">
          <View className="grow gap-2 rounded-card border border-rule bg-canvas p-3">
            <Text variant="section">{t(`skins.preview.${mode}`)}</Text>
            <View className="gap-1.5 rounded-field bg-surface p-2.5">
              <Stars count={5} />
              <Badge mood="brand" label={t('skins.preview.badge')} />
            </View>
            <View className="items-center rounded-full bg-brand py-1.5">
              <Text variant="small" weight="bold" tone="inverse">
                {t('skins.preview.action')}
              </Text>
            </View>
          </View>
        </PaletteScope>
      ))}
    </View>
  );
}
