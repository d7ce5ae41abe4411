import { useTranslation } from 'react-i18next';
import type { Keyword } from '@shopbell/shared/api/keywords';
import { SwitchRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useOnline } from '../../hooks/api/useOnline';
import { useUpdateKeyword } from '../../hooks/keywords/useKeywordChanges';
import { useKeywordUsage } from '../../hooks/keywords/useKeywords';

/** Whether AI replies may use a keyword, and how many published ones have. */
export function ReplyUse({ keyword }: { keyword: Keyword }) {
  const { t } = useTranslation();
  const usage = useKeywordUsage().data;
  const update = useUpdateKeyword();
  const used = update.unsaved?.usedInReplies ?? keyword.usedInReplies;
  const found = usage?.byKeyword[keyword.id];
  return (
    <RowGroup>
      <SwitchRow
        label={t('keywords.usedInReplies.label')}
        detail={t(used ? 'keywords.usedInReplies.on' : 'keywords.usedInReplies.off')}
        value={used}
        disabled={!useOnline()}
        onChange={usedInReplies => update.run({ keywordId: keyword.id, usedInReplies })}
      />
      {usage && found !== undefined && (
        <Text variant="small" tone="muted" className="py-3.5">
          {found > 0
            ? t('keywords.usage.ofRead', { found, count: usage.replies })
            : t('keywords.usage.none')}
        </Text>
      )}
    </RowGroup>
  );
}
