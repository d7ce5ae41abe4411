import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewFilter } from '@shopbell/shared/api/reviews';
import { IconButton } from '../../components/IconButton';
import { useReviewSummary } from '../../hooks/reviews/useReviewSummary';
import { useSearchWords } from '../../hooks/useSearchWords';
import type { RoutedProps } from '../../navigation/types';
import { Screen } from '../common/Screen';
import { LinkBanner } from '../link/LinkBanner';
import { FilterBar } from './list/FilterBar';
import { GooglePageButton } from './list/GooglePageButton';
import { ImportProgress } from './list/ImportProgress';
import { NoReviews } from './list/NoReviews';
import { ReviewList } from './list/ReviewList';
import { SearchPanel, type ReviewSearch } from './list/SearchPanel';

export function ReviewsScreen({ route, navigation }: RoutedProps<'Reviews'>) {
  const { t } = useTranslation();
  const summary = useReviewSummary();
  const [search, setSearch] = useState<ReviewSearch>();
  const words = useSearchWords(search?.words);
  const filter = route.params?.filter ?? 'unanswered';
  const setFilter = (chosen: ReviewFilter) => navigation.setParams({ filter: chosen });

  return (
    <Screen
      title={t('common.tabs.Reviews')}
      actions={
        <>
          <IconButton
            raised
            icon={search ? X : Search}
            label={t(search ? 'reviews.search.close' : 'reviews.search.open')}
            onPress={() => setSearch(search ? undefined : { words: '' })}
          />
          <GooglePageButton />
        </>
      }
      header={
        <>
          <FilterBar value={filter} counts={summary?.counts} onChange={setFilter} />
          {search && <SearchPanel value={search} onChange={setSearch} />}
          {summary?.importing && <ImportProgress {...summary.importing} />}
        </>
      }
    >
      <ReviewList
        selection={{ filter, search: words, stars: search?.stars }}
        scope="waiting"
        header={<LinkBanner />}
        empty={
          <NoReviews
            filter={filter}
            summary={summary}
            searched={Boolean(words ?? search?.stars)}
            onShowAll={() => setFilter('all')}
          />
        }
      />
    </Screen>
  );
}
