import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_REPLY_BYTES } from '@shopbell/shared/api/replies';
import { countBytes } from '@shopbell/shared/text';
import { KeywordEditor } from '../../../components/editor/KeywordEditor';
import { Text } from '../../../components/Text';
import { useShop } from '../../../contexts/ShopsContext';
import { useReplyKeywords } from '../../../hooks/keywords/useReplyKeywords';
import { useDraftText } from '../../../hooks/replies/useDraft';
import { useFormats } from '../../../hooks/useFormats';
import type { DraftControlProps } from './draftControl';
import { SaveStatus } from './SaveStatus';

const SIZE_SHOWN_FROM = MAX_REPLY_BYTES * 0.9;

export function DraftEditor({ draft, locked }: DraftControlProps) {
  const { t } = useTranslation();
  const { number } = useFormats();
  const navigation = useNavigation();
  const { canManage } = useShop();
  const keywords = useReplyKeywords();
  const text = useDraftText(draft);
  const bytes = countBytes(text);
  const openSettings = useCallback(
    () => navigation.navigate('Settings', { tab: 'reply' }),
    [navigation],
  );
  return (
    <>
      <KeywordEditor
        {...keywords}
        label={t('reply.editor.label')}
        placeholder={t(draft.writing ? 'reply.ai.reading' : 'reply.editor.placeholder')}
        value={draft.ai.stage === 'writing' ? draft.ai.preview : text}
        readOnly={locked || draft.writing || !draft.restored}
        onChangeText={draft.type}
        onPressCounter={canManage ? openSettings : undefined}
        footer={<SaveStatus draft={draft} />}
      />
      {bytes >= SIZE_SHOWN_FROM && (
        <Text
          variant="caption"
          tone={bytes > MAX_REPLY_BYTES ? 'danger' : 'muted'}
          className="px-4 text-right"
        >
          {t('reply.editor.size', { used: number(bytes), limit: number(MAX_REPLY_BYTES) })}
        </Text>
      )}
    </>
  );
}
