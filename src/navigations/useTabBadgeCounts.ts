import type {TabParamList} from './routeTypes';

export function useTabBadgeCounts(): Partial<Record<keyof TabParamList, number>> {
  return {};
}
