import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../context/networkStatusContext';
import {useErrorMessage} from '../hooks/useErrorMessage';
import {isRefusal} from '../services/requestFailure';
import {EmptyState} from './EmptyState';
import {LoadingSkeleton} from './LoadingSkeleton';

/** The part of an RTK Query hook's result that the query components read. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Cached data stays readable after a network failure, but not once the server refuses it. */
export function getDisplayableData<Data>(query: QueryResult<Data>): Data | undefined {
  return isRefusal(query.error) ? undefined : query.currentData;
}

/** The loading, offline or error state of a query that has no displayable data. */
export function QueryFallback({query}: {query: QueryResult<unknown>}): React.JSX.Element {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  if (query.isFetching || !query.error) {
    return <LoadingSkeleton />;
  }
  return (
    <EmptyState
      icon={isOnline ? 'alert-circle-outline' : 'wifi-off'}
      message={getErrorMessage(query.error)}
      action={{label: t('retry'), icon: 'refresh', onPress: query.refetch}}
    />
  );
}
