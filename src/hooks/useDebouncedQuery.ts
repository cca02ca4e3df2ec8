import {MAX_SEARCH_QUERY_LENGTH} from '@gallihaat/models/limits';
import {useEffect, useState} from 'react';
import {abortSearchRequests, SEARCH_DEBOUNCE_MS} from '../services/searchRequests';
import {useAppDispatch} from './reduxHooks';

/** The search query for `text` once typing pauses. The previous query's requests are aborted. */
export function useDebouncedQuery(text: string): string {
  const dispatch = useAppDispatch();
  const typedQuery = text.slice(0, MAX_SEARCH_QUERY_LENGTH);
  const [query, setQuery] = useState(typedQuery);

  useEffect(() => {
    if (typedQuery === query) {
      return undefined;
    }
    const timer = setTimeout(() => {
      dispatch(abortSearchRequests(query));
      setQuery(typedQuery);
    }, SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [dispatch, query, typedQuery]);

  return query;
}
