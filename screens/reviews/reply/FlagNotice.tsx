import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import type { KnownReview } from '../../../hooks/reviews/useReview';
import { useDisplayLanguage } from '../../../hooks/useDisplayLanguage';

/** The model's reason is in the owner's language. Any other reader gets the topics that it found. */
function useFlagReason({ complaintReason, complaintReasonLang, criticised = [] }: KnownReview) {
  const { t } = useTranslation();
  if (useDisplayLanguage() === complaintReasonLang && complaintReason) return complaintReason;
  const topics = criticised.map(topic => t(`analytics.topics.${topic}`)).join(' · ');
  return topics ? t('reviews.criticised', { topics }) : t('reviews.flagAdvice');
}

export function FlagNotice({ review }: { review: KnownReview }) {
  const { t } = useTranslation();
  const reason = useFlagReason(review);
  if (!review.flagReason) return null;
  return (
    <Notice
      mood="danger"
      icon={Flag}
      title={t(`reviews.flags.${review.flagReason}`)}
      message={reason}
    />
  );
}
