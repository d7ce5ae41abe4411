import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Home } from '@shopbell/shared/api/home';
import { Card } from '../../components/Card';
import { Figure } from '../../components/charts/Figure';
import { Footnote } from '../../components/charts/Footnote';
import { Icon } from '../../components/Icon';
import { TitledSection } from '../../components/TitledSection';
import { useFormats } from '../../hooks/useFormats';
import { NO_FIGURE } from '../../utils/format';

export function MonthSales({ home: { sales, monthPending, dataThrough } }: { home: Home }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  if (!sales) return null;
  const showsLastMonth = monthPending && dataThrough !== null;
  const amount = formats.money(showsLastMonth ? sales.lastMonth : sales.revenue, sales.currency);
  return (
    <Card onPress={() => navigation.navigate('Simulation')}>
      <TitledSection
        title={t('simulation.estimate')}
        detail={showsLastMonth ? t('home.sales.lastMonth') : t('home.sales.thisMonth')}
        aside={<Icon glyph={ChevronRight} tone="muted" size={18} />}
      >
        <View className="-mt-2">
          <Figure variant="hero" tone="brand" value={dataThrough ? amount : NO_FIGURE} />
          <Footnote>{sales.assumed ? t('home.sales.assumed') : t('simulation.ours')}</Footnote>
        </View>
      </TitledSection>
    </Card>
  );
}
