import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useClearance } from '../../components/layout/clearance';
import { Scroll } from '../../components/layout/Scroll';
import { usePullToRefresh, type Refresh } from '../../components/layout/usePullToRefresh';
import { Spinner } from '../../components/Spinner';
import { useOnline } from '../../hooks/api/useOnline';
import type { Pages } from '../../hooks/api/usePages';
import { PAGES_KEPT } from '../../services/cache';
import { Loaded } from './Loaded';
import { OnlineButton } from './OnlineButton';

interface Props<Item> {
  query: Pages<Item>;
  row: (item: Item) => ReactElement;
  empty: ReactElement;
  /** Scrolls away with the rows. */
  header?: ReactElement;
  /** What a pull does, if more than reloading the list. */
  onRefresh?: Refresh;
}

const Rule = () => <View className="h-px bg-rule" />;

/** An endless list divided by rules, with all its states. */
export function PagedList<Item extends { id: string }>({
  query,
  row,
  empty,
  header,
  onRefresh = () => query.refetch(),
}: Props<Item>) {
  const { t } = useTranslation();
  const online = useOnline();
  const refreshFromTop = () => {
    query.keepFirstPages(1);
    return onRefresh();
  };
  const refresh = online ? refreshFromTop : undefined;
  const refreshControl = usePullToRefresh(refresh);
  const paddingBottom = useClearance();

  async function loadMore() {
    // Asking for a page would cancel a reload that is under way.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
  }

  if (!query.data?.length || query.error?.status === 403) {
    return (
      <Scroll onRefresh={refresh}>
        {header}
        <Loaded query={query}>{() => empty}</Loaded>
      </Scroll>
    );
  }
  return (
    <FlashList
      data={query.data}
      keyExtractor={item => item.id}
      renderItem={({ item }) => row(item)}
      ItemSeparatorComponent={Rule}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View className="py-3">
          {query.isFetchingNextPage && <Spinner />}
          {query.isFetchNextPageError && (
            <OnlineButton
              label={t('common.retry')}
              variant="quiet"
              size="small"
              onPress={() => void loadMore()}
            />
          )}
        </View>
      }
      onStartReached={() => online && query.keepFirstPages(PAGES_KEPT)}
      onEndReached={() => void loadMore()}
      onEndReachedThreshold={1.5}
      // New rows arrive at the top, where they must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 24, paddingBottom }}
    />
  );
}
