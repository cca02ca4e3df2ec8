import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {PaginatedList} from '../../components/PaginatedList';
import {Screen} from '../../components/Screen';
import {useMode} from '../../context/currentUserContext';
import {useListThreadsInfiniteQuery} from '../../services/chatApi';
import {ThreadRow} from './components/ThreadRow';

export function ThreadListScreen(): React.JSX.Element {
  const {t} = useTranslation(['chat', 'common']);
  const navigation = useNavigation();
  const mode = useMode();
  const threadsQuery = useListThreadsInfiniteQuery(mode);

  return (
    <Screen title={t('common:tabs.Chats')}>
      <PaginatedList
        query={threadsQuery}
        keyExtractor={thread => thread.id}
        renderItem={({item}) => <ThreadRow thread={item} />}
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
