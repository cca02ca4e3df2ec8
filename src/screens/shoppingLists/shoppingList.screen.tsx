import {shoppingListInputSchema} from '@gallihaat/models/shoppingList/matches';
import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {ErrorBanner} from '../../components/ErrorBanner';
import {FooterBar} from '../../components/FooterBar';
import {FormTextField} from '../../components/FormTextField';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {usePlatformServices} from '../../context/platformContext';
import {useShowToast} from '../../context/toastContext';
import type {CartLine} from '../../features/cartLines';
import {useBackButton} from '../../hooks/useBackButton';
import {useCartEditor} from '../../hooks/useCartEditor';
import {useDraftForm} from '../../hooks/useDraftForm';
import type {StackScreenProps} from '../../navigations/routeTypes';
import {useMatchShoppingListMutation} from '../../services/shoppingListsApi';
import {ListReview} from './components/ListReview';

export function ShoppingListScreen({
  navigation,
  route,
}: StackScreenProps<'ShoppingList'>): React.JSX.Element {
  const {storeId} = route.params;
  const {t} = useTranslation('shoppingLists');
  const {clipboard} = usePlatformServices();
  const isFocused = useIsFocused();
  const showToast = useShowToast();
  const {addLines} = useCartEditor(storeId);
  const {form, discardDraft} = useDraftForm(`shoppingList:${storeId}`, shoppingListInputSchema, {
    text: '',
  });
  const [matchList, {data: matches, error, isLoading, reset: closeReview}] =
    useMatchShoppingListMutation();
  useBackButton(closeReview, matches !== undefined && isFocused);

  const submitList = form.handleSubmit(input => matchList({storeId, ...input}));

  async function appendClipboardText(): Promise<void> {
    const clipboardText = await clipboard.readText();
    if (clipboardText.trim() === '') {
      showToast({tone: 'warning', message: t('clipboardEmpty')});
    } else {
      const text = `${form.getValues('text')}\n${clipboardText}`.trim();
      form.setValue('text', text, {shouldValidate: true});
    }
  }

  function confirmLines(lines: CartLine[]): void {
    if (addLines(lines)) {
      discardDraft();
      navigation.replace('Cart', {storeId});
    }
  }

  if (matches) {
    return (
      <Screen
        title={t('review.title')}
        actions={[{icon: 'playlist-edit', label: t('review.editList'), onPress: closeReview}]}>
        <ListReview storeId={storeId} matches={matches.entries} onConfirm={confirmLines} />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')}>
      <ScrollContent>
        <AppText>{t('introduction')}</AppText>
        <AppButton
          variant="secondary"
          icon="content-paste"
          label={t('paste')}
          onPress={appendClipboardText}
        />
        <FormTextField
          control={form.control}
          name="text"
          label={t('text')}
          placeholder={t('placeholder')}
          hint={t('hint')}
          autoCorrect={false}
          multiline
          numberOfLines={10}
        />
      </ScrollContent>
      <FooterBar>
        <ErrorBanner error={error} onRetry={submitList} />
        <AppButton requiresNetwork label={t('submit')} isLoading={isLoading} onPress={submitList} />
      </FooterBar>
    </Screen>
  );
}
