import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { replyErrors } from '@shopbell/shared/api/replies';
import { Notice } from '../../../components/Notice';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import type { ReplyWork } from '../../../hooks/replies/replyWork';
import type { SendGuard } from '../../../hooks/replies/useSendGuard';
import { useLanguageNames } from '../../../hooks/useLanguageNames';
import { OnlineButton } from '../../common/OnlineButton';

/** In a narrower row, the button has no room to name the language. */
const ROOMY_FROM = 320;

interface Props extends ReplyWork {
  guard: SendGuard;
  /** Beside the button. */
  children: ReactNode;
}

function useSendFailure({ review, writes, guard }: Props): string | undefined {
  const { t } = useTranslation();
  // A changed review has a notice of its own, which ends when the person has read it.
  if (guard.busy || guard.obstacle || writes.failure?.is(replyErrors.review_changed))
    return undefined;
  if (review.sendFailure) return t(`reply.send.failures.${review.sendFailure}`);
  return writes.failure?.reason;
}

/** Send, under whatever stands in its way or made it fail. */
export function SendBar(props: Props) {
  const { draft, writes, guard, children } = props;
  const { t } = useTranslation();
  const { nameOf } = useLanguageNames();
  const failure = useSendFailure(props);
  const found = nameOf(draft.writtenIn ?? draft.lang);
  const [roomy, setRoomy] = useState(true);
  const label = writes.editing
    ? t('reply.send.update')
    : t(roomy ? 'reply.send.action' : 'reply.send.brief', { language: found });

  return (
    <>
      {guard.obstacle && (
        <Notice mood="caution" message={t(`reply.send.obstacles.${guard.obstacle}`)} />
      )}
      {failure ? <Notice mood="danger" message={failure} /> : null}
      <View
        className="flex-row gap-2"
        onLayout={({ nativeEvent }) => setRoomy(nativeEvent.layout.width >= ROOMY_FROM)}
      >
        {children}
        <OnlineButton
          icon={Send}
          label={failure ? t('reply.send.again') : label}
          busy={guard.busy}
          disabled={!guard.ready}
          onPress={guard.send}
          className="flex-1"
        />
      </View>
      <ConfirmDialog
        open={guard.doubtingLanguage}
        onClose={guard.dropDoubt}
        title={t('reply.otherLanguage.question', { language: found })}
        message={t('reply.otherLanguage.hint', { found, language: nameOf(draft.lang) })}
        confirmLabel={t('reply.otherLanguage.sendAnyway')}
        onConfirm={guard.sendAnyway}
      />
    </>
  );
}
