import { useState } from 'react';
import { Spelling, type Keyword } from '@shopbell/shared/api/keywords';
import type { TextLanguage } from '@shopbell/shared/languages';
import { useForm } from '../api/useForm';
import { useUpdateKeyword } from './useKeywordChanges';

const blank: { lang?: TextLanguage; text: string } = { lang: undefined, text: '' };

export function useSpellingEditor({ id: keywordId, spellings }: Keyword) {
  const update = useUpdateKeyword();
  const [isOpen, setOpen] = useState(false);
  const [edited, setEdited] = useState<TextLanguage>();
  const besides = (lang: TextLanguage) => spellings.filter(each => each.lang !== lang);

  const form = useForm({
    shape: Spelling,
    initialValues: blank,
    async submit(spelling) {
      await update.perform({ keywordId, spellings: [...besides(spelling.lang), spelling] });
      setOpen(false);
    },
  });

  return {
    form,
    isOpen,
    /** Undefined while a language is being added. */
    edited,
    open: (spelling?: Spelling) => {
      form.reset(spelling ?? blank);
      setEdited(spelling?.lang);
      setOpen(true);
    },
    close: () => setOpen(false),
    remove: ({ lang }: Spelling) => update.run({ keywordId, spellings: besides(lang) }),
    removing: update.unsaved !== undefined,
  };
}
