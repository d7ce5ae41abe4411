import { useTranslation } from 'react-i18next';
import type { Keyword } from '@shopbell/shared/api/keywords';
import { useRemoveKeyword } from '../../hooks/keywords/useKeywordChanges';
import { DestructiveButton } from '../common/DestructiveButton';

interface Props {
  keyword: Keyword;
  onRemoved: () => void;
}

export function RemoveKeywordButton({ keyword, onRemoved }: Props) {
  const { t } = useTranslation();
  const remove = useRemoveKeyword(onRemoved);
  return (
    <DestructiveButton
      label={t('keywords.remove.action')}
      busy={remove.busy}
      title={t('keywords.remove.title', { keyword: keyword.text })}
      message={t('keywords.remove.message')}
      confirmLabel={t('keywords.remove.confirm')}
      onConfirm={() => remove.run({ keywordId: keyword.id })}
    />
  );
}
