import type { SpellingsData } from '../../../../server/src/keywords/keywords.prompts';
import type { FakeTask } from '../fake-task';
import { keywordGlossary } from '../keyword-glossary';

const entries = Object.values(keywordGlossary).flat();

/** Leaves blank whatever the glossary lacks. */
export const task: FakeTask<SpellingsData> = {
  name: 'keyword_spellings',
  answer({ data: { keyword, languages } }) {
    const entry = entries.find(each => Object.values(each).includes(keyword));
    return Object.fromEntries(languages.map(lang => [lang, entry?.[lang] ?? '']));
  },
};
