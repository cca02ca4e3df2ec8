import {joinGroupSchema} from '@gallihaat/models/group';
import {parseInviteCode} from '@gallihaat/models/inviteCode';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {ErrorBanner} from '../../components/ErrorBanner';
import {FooterBar} from '../../components/FooterBar';
import {FormTextField} from '../../components/FormTextField';
import {HeaderCard} from '../../components/HeaderCard';
import {IconTile} from '../../components/IconTile';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {usePlatformServices} from '../../context/platformContext';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import type {StackScreenProps} from '../../navigations/routeTypes';
import {useJoinGroupMutation} from '../../services/groupsApi';

/** A link only fills in the code: joining shows the user's name to strangers, so it takes a tap. */
export function JoinGroupScreen({
  navigation,
  route,
}: StackScreenProps<'JoinGroup'>): React.JSX.Element {
  const {t} = useTranslation('groups');
  const {clipboard} = usePlatformServices();
  const [joinGroup, {error, isLoading}] = useJoinGroupMutation();
  const form = useSchemaForm(joinGroupSchema, {inviteCode: route.params.inviteCode ?? ''});

  async function pasteInvite(): Promise<void> {
    const inviteCode = parseInviteCode(await clipboard.readText());
    if (inviteCode) {
      form.setValue('inviteCode', inviteCode, {shouldValidate: true});
    } else {
      form.setError('inviteCode', {message: t('join.emptyClipboard')});
    }
  }

  const submitCode = form.handleSubmit(async input => {
    const {data: group} = await joinGroup(input);
    if (group && navigation.isFocused()) {
      navigation.popTo('GroupDetail', {groupId: group.id});
    }
  });

  return (
    <Screen title={t('join.title')}>
      <ScrollContent>
        <HeaderCard
          title={t('join.heading')}
          subtitle={t('join.privacy')}
          leading={<IconTile icon="ticket-confirmation-outline" tone="success" />}>
          <FormTextField
            control={form.control}
            name="inviteCode"
            label={t('join.code')}
            hint={t('join.hint')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={() => submitCode()}
            trailing={
              <AppButton
                variant="text"
                icon="content-paste"
                label={t('join.paste')}
                onPress={pasteInvite}
                className="-mr-2 max-w-[50%]"
              />
            }
          />
        </HeaderCard>
      </ScrollContent>
      <FooterBar>
        <ErrorBanner error={error} onRetry={submitCode} />
        <AppButton
          requiresNetwork
          label={t('join.submit')}
          isLoading={isLoading}
          onPress={submitCode}
        />
      </FooterBar>
    </Screen>
  );
}
