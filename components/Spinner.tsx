import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ColorRole } from '../theme/palettes';
import { usePalette } from '../theme/PaletteScope';

export function Spinner({ tone = 'brand', size }: { tone?: ColorRole; size?: 'large' }) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={usePalette()[tone]} size={size} />
  );
}
