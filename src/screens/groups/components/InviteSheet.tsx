import type {JoinedGroup} from '@gallihaat/models/group';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {Sheet} from '../../../components/Sheet';
import {usePlatformServices} from '../../../context/platformContext';
import {useShowToast} from '../../../context/toastContext';
import {useCopyText} from '../../../hooks/useCopyText';

interface InviteSheetProps {
  group: JoinedGroup;
  onClose: () => void;
}

export function InviteSheet({group, onClose}: InviteSheetProps): React.JSX.Element {
  const {name, inviteCode, inviteUrl} = group;
  const {t} = useTranslation('groups');
  const {shareSheet} = usePlatformServices();
  const showToast = useShowToast();
  const copyText = useCopyText();

  async function shareInvite(): Promise<void> {
    const message = t('invite.message', {name, inviteCode, inviteUrl});
    if ((await shareSheet.shareContent({message}, 'system')) === 'failed') {
      showToast({tone: 'danger', message: t('invite.shareFailed')});
    }
  }

  return (
    <Sheet title={t('invite.title')} onClose={onClose}>
      <AppText tone="muted">{t('invite.hint')}</AppText>
      <View className="items-center rounded-card border border-dashed border-accent bg-accent/10 p-3">
        <AppText variant="label">{t('join.code')}</AppText>
        <AppText selectable variant="total" tone="accent" maxFontSizeMultiplier={1.4}>
          {inviteCode}
        </AppText>
      </View>
      <AppButton icon="share-variant-outline" label={t('invite.share')} onPress={shareInvite} />
      <AppButton
        variant="secondary"
        icon="content-copy"
        label={t('invite.copy')}
        onPress={() => copyText(inviteCode)}
      />
    </Sheet>
  );
}
