import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Home } from '@shopbell/shared/api/home';
import { Scroll } from '../../components/layout/Scroll';
import { useShop } from '../../contexts/ShopsContext';
import { useFreshFigures } from '../../hooks/analytics/useFreshFigures';
import { useHome } from '../../hooks/analytics/useHome';
import { useFormats } from '../../hooks/useFormats';
import { monthAndDay } from '../../utils/format';
import { AddressChangeNotice } from '../agency/AddressChangeNotice';
import { RefreshFailure } from '../analytics/RefreshFailure';
import { Loaded } from '../common/Loaded';
import { Screen } from '../common/Screen';
import { PendingInvites } from '../invites/PendingInvites';
import { LinkBanner } from '../link/LinkBanner';
import { NotificationBell } from '../notifications/NotificationBell';
import { ShopSwitcher } from '../shops/ShopSwitcher';
import { AgencyCorner } from '../skins/AgencyCorner';
import { NextTodos } from '../todos/NextTodos';
import { GoalCelebration } from './GoalCelebration';
import { MonthSales } from './MonthSales';
import { MonthTiles } from './MonthTiles';
import { RatingGoal } from './RatingGoal';
import { ReviewComparison } from './ReviewComparison';
import { WaitingReviews } from './WaitingReviews';

export function ShopHomeScreen() {
  const query = useHome();
  const sync = useFreshFigures();
  const isLinked = useShop().linkState === 'linked';
  // A copy kept on the phone may still hold a goal that has been celebrated since.
  const confirmed = query.isFetchedAfterMount && query.isSuccess && !query.isStale;
  return (
    <Screen
      actions={<NotificationBell />}
      title={<ShopSwitcher caption={useCaption(query.data)} />}
    >
      <Scroll onRefresh={sync.refresh}>
        <LinkBanner />
        <PendingInvites />
        <AddressChangeNotice />
        <Loaded query={query}>
          {home => (
            <View className="gap-3">
              <GoalCelebration
                reached={confirmed ? home.rating.celebrate : null}
                next={home.rating.goal}
              />
              {home.inbox && (
                <WaitingReviews inbox={home.inbox} hasReviews={home.rating.count > 0} />
              )}
              {isLinked && <RefreshFailure sync={sync} query={query} />}
              <MonthTiles home={home} />
              <RatingGoal rating={home.rating} />
              {home.rating.count > 0 && <ReviewComparison home={home} />}
              <MonthSales home={home} />
            </View>
          )}
        </Loaded>
        <NextTodos />
        <AgencyCorner />
      </Scroll>
    </Screen>
  );
}

function useCaption(home?: Home) {
  const { t } = useTranslation();
  const formats = useFormats();
  if (!home) return undefined;
  const soFar = t('home.monthSoFar', { month: formats.day(home.month.from, { month: 'long' }) });
  if (!home.dataThrough) return soFar;
  return `${soFar} · ${t('home.dataThrough', { date: formats.day(home.dataThrough, monthAndDay) })}`;
}
