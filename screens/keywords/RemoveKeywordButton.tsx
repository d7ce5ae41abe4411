import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Keyword } from '@shopbell/shared/api/keywords';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useRemoveKeyword } from '../../hooks/keywords/useKeywordChanges';
import { OnlineButton } from '../common/OnlineButton';

interface Props {
  keyword: Keyword;
  onRemoved: () => void;
}

export function RemoveKeywordButton({ keyword, onRemoved }: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const remove = useRemoveKeyword(onRemoved);
  return (
    <>
      <OnlineButton
        label={t('keywords.remove.action')}
        variant="quietDanger"
        busy={remove.busy}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        open={asking}
        onClose={() => setAsking(false)}
        title={t('keywords.remove.title', { keyword: keyword.text })}
        message={t('keywords.remove.message')}
        confirmLabel={t('keywords.remove.confirm')}
        destructive
        onConfirm={() => remove.run({ keywordId: keyword.id })}
      />
    </>
  );
}
