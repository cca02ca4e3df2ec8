import {useMode} from '../context/currentUserContext';
import {useGetBadgeCountsQuery} from '../services/badgesApi';
import type {TabParamList} from './routeTypes';

export function useTabBadgeCounts(): Partial<Record<keyof TabParamList, number>> {
  const mode = useMode();
  const counts = useGetBadgeCountsQuery().data;
  const roleCounts = counts?.[mode];
  return {
    Orders: roleCounts?.waitingOrderCount,
    Chats: roleCounts?.unreadThreadCount,
    Groups: counts?.joinRequestCount,
  };
}
