import type {CreateGroupInput} from '@gallihaat/models/group';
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
  const [createGroup, {isSuccess}] = useCreateGroupMutation();

  const request = useReplayableRequest<CreateGroupInput>(GROUP_DRAFT_KEY, async input => {
    const group = await createGroup(input).unwrap();
    if (navigation.isFocused()) {
      showToast({tone: 'success', message: t('create.done')});
      navigation.popTo('GroupDetail', {groupId: group.id});
    }
  });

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
        !isSuccess && <GroupForm refusal={request.error} onSubmit={request.submitRequest} />
      )}
    </Screen>
  );
}
