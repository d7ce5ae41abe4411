import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Home } from '@shopbell/shared/api/home';
import { Footnote } from '../../components/charts/Footnote';
import { Notice } from '../../components/Notice';
import { useFormats } from '../../hooks/useFormats';
import { MonthTile } from './MonthTile';

const tileOrder = ['calls', 'reviews', 'routes', 'web'] as const;

export function MonthTiles({ home: { tiles, monthPending } }: { home: Home }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const metricsSince = tiles.calls?.since;
  const reviewsSince = tiles.reviews.since;
  const starts = [
    metricsSince && t('home.totalsSince', { date: formats.day(metricsSince) }),
    reviewsSince && t('home.reviewsSince', { date: formats.day(reviewsSince) }),
  ].flatMap(start => start ?? []);

  return (
    <>
      {tiles.calls && (monthPending || !metricsSince) && (
        <Notice
          icon={Hourglass}
          message={metricsSince ? t('home.monthPending') : t('analytics.nothingReported')}
        />
      )}
      <View className="flex-row flex-wrap gap-3">
        {tileOrder.map(name => {
          const tile = tiles[name];
          const pending = monthPending && name !== 'reviews';
          return tile && <MonthTile key={name} name={name} tile={tile} pending={pending} />;
        })}
      </View>
      {starts.length > 0 && (
        <View className="flex-row flex-wrap gap-x-3 px-1">
          {starts.map(start => (
            <Footnote key={start}>{start}</Footnote>
          ))}
        </View>
      )}
    </>
  );
}
