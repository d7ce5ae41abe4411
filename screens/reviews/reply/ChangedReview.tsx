import { useTranslation } from 'react-i18next';
import { CapsuleButton } from '../../../components/CapsuleButton';
import { Notice } from '../../../components/Notice';
import type { ReadVersion } from '../../../hooks/reviews/useReadVersion';

export function ChangedReview({ read }: { read: ReadVersion }) {
  const { t } = useTranslation();
  const before = {
    stars: t('common.stars', { count: read.review.stars }),
    text: read.review.text || t('reviews.ratingOnly'),
  };
  return (
    <Notice
      mood="caution"
      title={t('reply.changed.title')}
      message={t('reply.changed.before', before)}
    >
      <CapsuleButton
        variant="secondary"
        size="small"
        label={t('reply.changed.read')}
        onPress={read.catchUp}
        className="shrink"
      />
    </Notice>
  );
}
