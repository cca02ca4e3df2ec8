import {isSameThread, type ThreadKey} from '@gallihaat/models/chat';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {PaginatedList} from '../../components/PaginatedList';
import {Screen} from '../../components/Screen';
import {useCurrentUser, useMode} from '../../context/currentUserContext';
import {selectOutboxEntries} from '../../features/outboxSlice';
import {useAppSelector} from '../../hooks/reduxHooks';
import {usePageItems} from '../../hooks/usePageItems';
import {useListThreadsInfiniteQuery} from '../../services/chatApi';
import {ThreadRow} from './components/ThreadRow';
import {UnlistedThreadRow} from './components/UnlistedThreadRow';

/** The current mode's threads that have unsent messages and are not among `listedThreads`. */
function useUnlistedThreadKeys(listedThreads: ThreadKey[] = []): ThreadKey[] {
  const userId = useCurrentUser().id;
  const isBuyerMode = useMode() === 'buyer';
  const entries = useAppSelector(selectOutboxEntries);
  return entries
    .filter(entry => entry === entries.find(other => isSameThread(other, entry)))
    .filter(entry => (entry.buyerId === userId) === isBuyerMode)
    .filter(entry => !listedThreads.some(thread => isSameThread(thread, entry)));
}

export function ThreadListScreen(): React.JSX.Element {
  const {t} = useTranslation(['chat', 'common']);
  const navigation = useNavigation();
  const mode = useMode();
  const threadsQuery = useListThreadsInfiniteQuery(mode);
  const unlistedRows = useUnlistedThreadKeys(usePageItems(threadsQuery)).map(
    ({storeId, buyerId}) => (
      <UnlistedThreadRow key={storeId + buyerId} storeId={storeId} buyerId={buyerId} />
    ),
  );

  return (
    <Screen title={t('common:tabs.Chats')}>
      <PaginatedList
        query={threadsQuery}
        keyExtractor={thread => thread.id}
        renderItem={({item}) => <ThreadRow thread={item} />}
        {...(unlistedRows.length > 0 && {
          ListHeaderComponent: <View className="gap-3">{unlistedRows}</View>,
          ListEmptyComponent: null,
        })}
        emptyState={
          <EmptyState
            icon="chat-outline"
            title={t('list.emptyTitle')}
            message={t(`list.empty.${mode}`)}
            action={{
              label: t(`list.emptyAction.${mode}`),
              onPress: () =>
                navigation.navigate('Tabs', {screen: mode === 'buyer' ? 'Home' : 'Customers'}),
            }}
          />
        }
      />
    </Screen>
  );
}
