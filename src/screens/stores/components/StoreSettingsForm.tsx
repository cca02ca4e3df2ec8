import type {Store} from '@gallihaat/models/store';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {MenuRow} from '../../../components/MenuRow';
import {ScrollContent} from '../../../components/ScrollContent';
import {SectionTitle} from '../../../components/SectionTitle';
import {StoreOpenSwitch} from '../../../components/StoreOpenSwitch';
import {UnsavedChangesGuard} from '../../../components/UnsavedChangesGuard';
import {useStoreSettingsForm} from '../useStoreSettingsForm';
import {StoreFormFields} from './StoreFormFields';
import {StoreFormFooter} from './StoreFormFooter';

export function StoreSettingsForm({store}: {store: Store}): React.JSX.Element {
  const {t} = useTranslation('stores');
  const navigation = useNavigation();
  const {storeForm, isDirty, saveError} = useStoreSettingsForm(store);

  return (
    <>
      <ScrollContent>
        <StoreOpenSwitch store={store} />
        <StoreFormFields control={storeForm.form.control} hasCourierSwitch />
        <SectionTitle title={t('sections.data')} />
        <Card>
          <MenuRow
            icon="file-download-outline"
            label={t('settings.export')}
            description={t('settings.exportHint')}
            onPress={() => navigation.navigate('DataExport')}
          />
          <MenuRow
            icon="store-remove-outline"
            tone="danger"
            label={t('settings.delete')}
            onPress={() => navigation.navigate('DeleteStore')}
          />
        </Card>
      </ScrollContent>
      {isDirty && (
        <StoreFormFooter storeForm={storeForm} label={t('settings.submit')} saveError={saveError} />
      )}
      <UnsavedChangesGuard isDirty={isDirty} />
    </>
  );
}
