import { useState } from 'react';
import type { agenciesApi, agencyUsersApi, clientShopsApi } from '@shopbell/shared/api/agencies';
import type { ArgumentsOf } from '@shopbell/shared/api/endpoint';
import { usePages } from '../api/usePages';
import { useSearchWords } from '../useSearchWords';

type DirectoryEndpoint = (
  typeof clientShopsApi | typeof agenciesApi | typeof agencyUsersApi
)['list'];

/** One of the console's lists, with its search. */
export function useDirectory<E extends DirectoryEndpoint>(endpoint: E) {
  const [words, setWords] = useState('');
  const search = useSearchWords(words);
  const query = usePages(endpoint, { search } as ArgumentsOf<E>);
  return { query, words, setWords, searching: search !== undefined };
}
