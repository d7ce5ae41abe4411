import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_SPELLINGS, type Keyword } from '@shopbell/shared/api/keywords';
import { EntryRow } from '../../components/EntryRow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { TitledSection } from '../../components/TitledSection';
import { useOnline } from '../../hooks/api/useOnline';
import { useSpellingEditor } from '../../hooks/keywords/useSpellingEditor';
import { useLanguageNames } from '../../hooks/useLanguageNames';
import { useLanguageOptions } from '../../hooks/useLanguageOptions';
import { SpellingSheet } from './SpellingSheet';

export function Spellings({ keyword }: { keyword: Keyword }) {
  const { t } = useTranslation();
  const { titleOf } = useLanguageNames();
  const editor = useSpellingEditor(keyword);
  const disabled = !useOnline() || editor.removing;
  const byLanguageName = useLanguageOptions().flatMap(({ value }) =>
    keyword.spellings.filter(({ lang }) => lang === value),
  );

  return (
    <TitledSection title={t('keywords.spellings.title')} detail={t('keywords.spellings.intro')}>
      <RowGroup>
        <View className="py-2.5">
          <Text variant="caption" tone="muted">
            {t('keywords.spellings.original', { language: titleOf(keyword.lang) })}
          </Text>
          <Text weight="semibold" className="text-left">
            {keyword.text}
          </Text>
        </View>
        {byLanguageName.map(spelling => (
          <EntryRow
            key={spelling.lang}
            text={spelling.text}
            caption={titleOf(spelling.lang)}
            deleteQuestion={t('keywords.spellings.deleteQuestion')}
            disabled={disabled}
            onEdit={() => editor.open(spelling)}
            onDelete={() => editor.remove(spelling)}
          />
        ))}
        {keyword.spellingsPending && (
          <ListRow leading={<Spinner />} label={t('keywords.spellings.pending')} />
        )}
        {keyword.spellings.length < MAX_SPELLINGS && (
          <ListRow
            icon={Plus}
            label={t('keywords.spellings.add')}
            disabled={disabled}
            onPress={editor.open}
          />
        )}
      </RowGroup>
      <SpellingSheet keyword={keyword} editor={editor} />
    </TitledSection>
  );
}
