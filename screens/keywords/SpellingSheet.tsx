import { useTranslation } from 'react-i18next';
import type { Keyword } from '@shopbell/shared/api/keywords';
import { spellingsOf } from '@shopbell/shared/keywords/matcher';
import { InputField } from '../../components/fields/InputField';
import { SelectField } from '../../components/fields/SelectField';
import type { useSpellingEditor } from '../../hooks/keywords/useSpellingEditor';
import { useLanguageNames } from '../../hooks/useLanguageNames';
import { useLanguageOptions } from '../../hooks/useLanguageOptions';
import { FormSheet } from '../common/FormSheet';

interface Props {
  keyword: Keyword;
  editor: ReturnType<typeof useSpellingEditor>;
}

export function SpellingSheet({ keyword, editor: { form, isOpen, edited, close } }: Props) {
  const { t } = useTranslation();
  const { titleOf } = useLanguageNames();
  const spelled = spellingsOf(keyword).map(({ lang }) => lang);
  const unspelled = useLanguageOptions().filter(({ value }) => !spelled.includes(value));
  const title = edited ? titleOf(edited) : t('keywords.spellings.add');
  return (
    <FormSheet open={isOpen} onClose={close} title={title} form={form}>
      {!edited && (
        <SelectField {...form.field('lang')} label={t('common.language')} options={unspelled} />
      )}
      <InputField
        {...form.field('text')}
        label={t('keywords.spellings.text')}
        hint={t('keywords.spellings.hint', { keyword: keyword.text })}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
