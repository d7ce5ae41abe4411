import Sparkles from 'lucide-react-native/icons/sparkles';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_POST_LENGTH } from '@shopbell/shared/api/posts';
import { compileKeywords } from '@shopbell/shared/keywords/matcher';
import { countCharacters } from '@shopbell/shared/text';
import { KeywordEditor } from '../../components/editor/KeywordEditor';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useShop } from '../../contexts/ShopsContext';
import { useKeywords } from '../../hooks/keywords/useKeywords';
import type { PostDrafting } from '../../hooks/posts/usePostDrafting';
import { useFormats } from '../../hooks/useFormats';
import { OnlineButton } from '../common/OnlineButton';

interface Props {
  text: string;
  onChange: (text: string) => void;
  drafting: PostDrafting;
  locked: boolean;
}

export function PostText({ text, onChange, drafting, locked }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { name } = useShop();
  const keywords = useKeywords().data;
  const matcher = useMemo(() => compileKeywords(keywords ?? [], [name]), [keywords, name]);
  const shown = drafting.busy ? drafting.preview : text;
  const length = countCharacters(shown.trim());
  const isTooLong = length > MAX_POST_LENGTH;
  const limit = formats.number(MAX_POST_LENGTH);

  return (
    <View className="gap-3">
      <KeywordEditor
        label={t('posts.text.label')}
        placeholder={t(drafting.busy ? 'posts.text.writing' : 'posts.text.placeholder')}
        value={shown}
        onChangeText={onChange}
        matcher={matcher}
        readOnly={locked || drafting.busy}
        footer={
          <Text variant="caption" tone={isTooLong ? 'danger' : 'muted'}>
            {`${formats.number(length)} / ${limit}`}
          </Text>
        }
      />
      {isTooLong && <Notice mood="danger" message={t('posts.text.tooLong', { limit })} />}
      {drafting.problem ? <Notice mood="danger" message={drafting.problem} /> : null}
      <View className="flex-row gap-2">
        <OnlineButton
          variant="accent"
          size="small"
          icon={Sparkles}
          label={t(drafting.isRedraft ? 'posts.text.redraft' : 'posts.text.draft')}
          busy={drafting.busy}
          disabled={locked || isTooLong}
          onPress={drafting.write}
          className="shrink"
        />
        {drafting.undo && !drafting.busy ? (
          <IconButton
            raised
            icon={Undo2}
            label={t('posts.text.undo')}
            disabled={locked}
            onPress={drafting.undo}
          />
        ) : null}
      </View>
    </View>
  );
}
