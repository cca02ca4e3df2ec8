import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../context/networkStatusContext';
import {useErrorMessage} from '../hooks/useErrorMessage';
import type {QueryResult} from '../services/queryResult';
import {EmptyState} from './EmptyState';
import {LoadingSkeleton} from './LoadingSkeleton';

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
