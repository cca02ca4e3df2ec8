import type {Page} from '@gallihaat/models/pagination';
import {useMemo} from 'react';
import {getDisplayableData, type QueryResult} from '../services/queryResult';

/** The items of all loaded pages, or undefined while the query has nothing to display. */
export function usePageItems<Item>(query: QueryResult<{pages: Page<Item>[]}>): Item[] | undefined {
  const pages = getDisplayableData(query)?.pages;
  return useMemo(() => pages?.flatMap(page => page.items), [pages]);
}
