import type {CreateGroupInput} from '@gallihaat/models/group';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {HeaderCard} from '../../components/HeaderCard';
import {IconTile} from '../../components/IconTile';
import {PendingRequestView} from '../../components/PendingRequestView';
import {Screen} from '../../components/Screen';
import {useShowToast} from '../../context/toastContext';
import {useReplayableRequest} from '../../hooks/useReplayableRequest';
import type {StackScreenProps} from '../../navigations/routeTypes';
import {useCreateGroupMutation} from '../../services/groupsApi';
import {GROUP_DRAFT_KEY, GroupForm} from './components/GroupForm';

export function CreateGroupScreen({
  navigation,
}: StackScreenProps<'CreateGroup'>): React.JSX.Element {
  const {t} = useTranslation('groups');
  const showToast = useShowToast();
  const [createGroup, {data: createdGroup}] = useCreateGroupMutation();

  const request = useReplayableRequest<CreateGroupInput>(GROUP_DRAFT_KEY, async input => {
    await createGroup(input).unwrap();
    showToast({tone: 'success', message: t('create.done')});
  });

  // The response can arrive while another screen covers this one.
  useFocusEffect(
    useCallback(() => {
      if (createdGroup) {
        navigation.popTo('GroupDetail', {groupId: createdGroup.id});
      }
    }, [createdGroup, navigation]),
  );

  return (
    <Screen title={t('create.title')}>
      {request.pendingInput ? (
        <PendingRequestView
          request={request}
          sendingLabel={t('create.submit')}
          unconfirmedMessage={t('create.unconfirmed')}>
          <HeaderCard
            title={request.pendingInput.name}
            subtitle={request.pendingInput.description}
            leading={<IconTile icon="account-group-outline" />}
          />
        </PendingRequestView>
      ) : (
        // A form that mounted while the screen closes would ask for the location permission again.
        !createdGroup && <GroupForm refusal={request.error} onSubmit={request.submitRequest} />
      )}
    </Screen>
  );
}
