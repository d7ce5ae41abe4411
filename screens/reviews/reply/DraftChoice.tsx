import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useDraftText, type Draft } from '../../../hooks/replies/useDraft';
import { DraftCard } from './DraftCard';

/** Two people, or two devices, have edited one draft. */
export function DraftChoice({ draft, theirs }: { draft: Draft; theirs: string }) {
  const { t } = useTranslation();
  const mine = useDraftText(draft);
  return (
    <>
      <Notice
        mood="caution"
        title={t('reply.conflict.title')}
        message={t('reply.conflict.message')}
      />
      <DraftCard
        title={t('reply.conflict.mine')}
        text={mine}
        actionLabel={t('reply.conflict.keepMine')}
        onAction={draft.keepMine}
      />
      <DraftCard
        title={t('reply.conflict.theirs')}
        text={theirs}
        actionLabel={t('reply.conflict.takeTheirs')}
        onAction={draft.takeTheirs}
      />
    </>
  );
}
