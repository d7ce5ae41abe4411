import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import type { ReviewDetail } from '@shopbell/shared/api/replies';
import { Notice } from '../../../components/Notice';
import { OnlineButton } from '../../common/OnlineButton';
import type { DraftControlProps } from './draftControl';

const knownViolations = [
  'REPETITIVE',
  'ADVERTISING_AND_SOLICITATION',
  'PERSONAL_INFO',
  'OFF_TOPIC',
  'FAKE_ENGAGEMENT',
  'MODERATION_ERROR',
] as const;

export function Rejection({ review, draft, locked }: DraftControlProps & { review: ReviewDetail }) {
  const { t } = useTranslation();
  const violation = knownViolations.find(known => known === review.replyViolation) ?? 'other';
  const reason = t(`reply.rejection.reasons.${violation}`);
  return (
    <Notice mood="danger" title={t('reply.rejection.title')} message={reason}>
      <OnlineButton
        variant="secondary"
        size="small"
        icon={Sparkles}
        label={t('reply.rejection.rewrite')}
        disabled={locked || draft.writing}
        onPress={() => draft.write({ instruction: t('reply.rejection.instruction', { reason }) })}
      />
    </Notice>
  );
}
