import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import type { agenciesApi, agencyUsersApi, clientShopsApi } from '@shopbell/shared/api/agencies';
import type { ArgumentsOf } from '@shopbell/shared/api/endpoint';
import { usePages } from '../api/usePages';

const TYPING_PAUSE = 300;

type DirectoryEndpoint = (
  typeof clientShopsApi | typeof agenciesApi | typeof agencyUsersApi
)['list'];

/** One of the console's lists, with its search. */
export function useDirectory<E extends DirectoryEndpoint>(endpoint: E) {
  const [words, setWords] = useState('');
  const [search] = useDebounce(words.trim() || undefined, TYPING_PAUSE);
  const query = usePages(endpoint, { search } as ArgumentsOf<E>);
  return { query, words, setWords, searching: search !== undefined };
}
