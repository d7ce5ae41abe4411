import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { AutopilotStatus } from '@shopbell/shared/api/autopilot';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Stars } from '../../../components/Stars';
import { TitledSection } from '../../../components/TitledSection';

export function HeldReviews({ status: { held, heldCount } }: { status: AutopilotStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TitledSection
      title={t('autopilot.held.title')}
      detail={t('autopilot.held.detail', { count: heldCount })}
    >
      <RowGroup>
        {held.map(({ reviewId, author, stars, reason }) => (
          <ListRow
            key={reviewId}
            label={author || t('reviews.anonymous')}
            detail={t(`autopilot.held.reasons.${reason}`)}
            trailing={<Stars count={stars} size={12} />}
            onPress={() => navigation.navigate('Reply', { reviewId })}
          />
        ))}
        {heldCount > held.length && (
          <ListRow
            label={t('autopilot.held.seeAll')}
            onPress={() => navigation.navigate('Reviews', { filter: 'unanswered' })}
          />
        )}
      </RowGroup>
    </TitledSection>
  );
}
