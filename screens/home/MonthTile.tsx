import { useNavigation } from '@react-navigation/native';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Home, Tile } from '@shopbell/shared/api/home';
import { Card } from '../../components/Card';
import { Figure } from '../../components/charts/Figure';
import { Footnote } from '../../components/charts/Footnote';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useShop } from '../../contexts/ShopsContext';
import { useFormats } from '../../hooks/useFormats';
import { NO_FIGURE, signed } from '../../utils/format';

const icons = { calls: Phone, reviews: Star, routes: Navigation, web: MousePointerClick };

/** From here on, every digit would be too small to read in half a screen. */
const SHORTENED_FROM = 1_000_000;

interface Props {
  name: keyof Home['tiles'];
  tile: Tile;
  /** Nothing of this month is reported, so a gain of zero would be untrue. */
  pending: boolean;
}

export function MonthTile({ name, tile, pending }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const mayOpen = useShop().permissions.includes('analytics');
  const openChart = () =>
    navigation.navigate('AnalyticsTab', {
      screen: 'Analytics',
      params: { metric: name },
      pop: true,
    });
  const count = (value: number) =>
    value < SHORTENED_FROM ? formats.number(value) : formats.compact(value);
  const total = t('home.total', { total: count(tile.total) });
  const share = tile.percent === null ? NO_FIGURE : formats.percent(tile.percent);

  return (
    <Card onPress={mayOpen ? openChart : undefined} className="grow basis-2/5">
      <View className="flex-row items-center gap-1.5">
        <Icon glyph={icons[name]} tone="brand" size={15} />
        <Text variant="small" weight="semibold" tone="muted" className="shrink">
          {t(`home.tiles.${name}`)}
        </Text>
      </View>
      <Figure value={pending ? NO_FIGURE : signed(tile.gain, count)} />
      {pending && tile.total > 0 && (
        <Text variant="caption" weight="semibold">
          {t('home.lastMonthWas', { figure: count(tile.lastMonth) })}
        </Text>
      )}
      <Footnote>{pending ? total : `${total} · ${share}`}</Footnote>
    </Card>
  );
}
