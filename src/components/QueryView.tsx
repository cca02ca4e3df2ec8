import type {ReactNode} from 'react';
import {View} from 'react-native';
import {getDisplayableData, type QueryResult} from '../services/queryResult';
import {QueryFallback} from './QueryFallback';

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the query's data, or its loading, offline or error state. */
export function QueryView<Data>({query, children}: QueryViewProps<Data>): ReactNode {
  const data = getDisplayableData(query);
  if (data !== undefined) {
    return children(data);
  }
  return (
    <View className="shrink grow overflow-hidden p-4">
      <QueryFallback query={query} />
    </View>
  );
}
