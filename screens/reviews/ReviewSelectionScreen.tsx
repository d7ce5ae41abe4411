import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Placard } from '../../components/Placard';
import type { RoutedProps } from '../../navigation/types';
import { Screen } from '../common/Screen';
import { ReviewList } from './list/ReviewList';

/** The reviews behind a figure in Analytics. */
export function ReviewSelectionScreen({ route }: RoutedProps<'ReviewSelection'>) {
  const { t } = useTranslation();
  const { title, ...selection } = route.params;
  return (
    <Screen title={title}>
      <ReviewList
        selection={{ filter: 'all', ...selection }}
        empty={<Placard icon={SearchX} mood="neutral" title={t('reviews.empty.search.title')} />}
      />
    </Screen>
  );
}
