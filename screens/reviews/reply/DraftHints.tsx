import { useTranslation } from 'react-i18next';
import { CapsuleButton } from '../../../components/CapsuleButton';
import { Notice } from '../../../components/Notice';
import { useLanguageNames } from '../../../hooks/useLanguageNames';
import { OnlineButton } from '../../common/OnlineButton';
import type { DraftControlProps } from './draftControl';

/** What is worth knowing about the draft before it is sent. None of it stops a send. */
export function DraftHints({ draft, locked }: DraftControlProps) {
  const { t } = useTranslation();
  const { nameOf } = useLanguageNames();
  const { ai, writtenIn } = draft;
  if (draft.writing) return null;

  const action = {
    variant: 'secondary',
    size: 'small',
    disabled: locked,
    className: 'shrink',
  } as const;
  const language = nameOf(draft.lang);
  return (
    <>
      {ai.stage === 'failed' && (
        <Notice mood="danger" message={ai.reason}>
          <OnlineButton
            {...action}
            label={t('common.retry')}
            onPress={() => draft.write(ai.wish)}
          />
        </Notice>
      )}
      {writtenIn && (
        <Notice
          mood="caution"
          message={t('reply.otherLanguage.hint', { found: nameOf(writtenIn), language })}
        >
          <OnlineButton
            {...action}
            label={t('reply.otherLanguage.convert', { language })}
            onPress={() =>
              draft.write({ instruction: t('reply.otherLanguage.instruction', { language }) })
            }
          />
          <CapsuleButton
            {...action}
            label={t('reply.otherLanguage.keep', { language: nameOf(writtenIn) })}
            onPress={() => draft.chooseLanguage(writtenIn)}
          />
        </Notice>
      )}
      {draft.repetitive && <Notice mood="caution" message={t('reply.repetitive')} />}
    </>
  );
}
