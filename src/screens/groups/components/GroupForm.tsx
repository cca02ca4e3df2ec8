import {
  createGroupSchema,
  GROUP_DISCOVERY_RADIUS_KM,
  type CreateGroupInput,
} from '@gallihaat/models/group';
import {useEffect, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../../components/AppButton';
import {Card} from '../../../components/Card';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {FieldFrame} from '../../../components/FieldFrame';
import {FooterBar} from '../../../components/FooterBar';
import {FormTextField} from '../../../components/FormTextField';
import {LocationField} from '../../../components/LocationField';
import {LocationMap} from '../../../components/LocationMap';
import {ScrollContent} from '../../../components/ScrollContent';
import {useCurrentUser} from '../../../context/currentUserContext';
import {useDeviceLocation} from '../../../hooks/useDeviceLocation';
import {useDraftForm} from '../../../hooks/useDraftForm';
import {namedLocationSchema, type NamedLocation} from '../../../utils/fieldSchemas';

export const GROUP_DRAFT_KEY = 'group';

const groupFormSchema = createGroupSchema.pick({name: true, description: true}).extend({
  /** Null until the user chooses a location other than the default. */
  location: namedLocationSchema.nullable(),
});

/** The device's position, or the profile's location until then and without the permission. */
function useDefaultLocation(): NamedLocation {
  const {lat, lng, locality} = useCurrentUser();
  const {locateDevice} = useDeviceLocation();
  const [location, setLocation] = useState({lat, lng, locality});

  useEffect(() => {
    locateDevice().then(coordinates => coordinates && setLocation({...coordinates, locality: ''}));
  }, [locateDevice]);
  return location;
}

interface GroupFormProps {
  refusal: unknown;
  onSubmit: (input: CreateGroupInput) => Promise<void>;
}

export function GroupForm({refusal, onSubmit}: GroupFormProps): React.JSX.Element {
  const {t} = useTranslation(['groups', 'stores']);
  const defaultLocation = useDefaultLocation();
  const {form} = useDraftForm(GROUP_DRAFT_KEY, groupFormSchema, {
    name: '',
    description: '',
    location: null,
  });
  const {field} = useController({control: form.control, name: 'location'});
  const location = field.value ?? defaultLocation;

  const submitForm = form.handleSubmit(({name, description}) =>
    onSubmit({name, description, lat: location.lat, lng: location.lng}),
  );

  return (
    <>
      <ScrollContent>
        <Card>
          <FormTextField
            control={form.control}
            name="name"
            label={t('create.name')}
            placeholder={t('create.namePlaceholder')}
            autoCapitalize="words"
          />
          <FormTextField
            control={form.control}
            name="description"
            multiline
            label={t('create.description')}
            hint={t('create.descriptionHint', {radiusKm: GROUP_DISCOVERY_RADIUS_KM})}
          />
        </Card>
        <Card>
          <FieldFrame label={t('create.map')} hint={t('create.mapHint')}>
            <LocationMap
              label={t('create.map')}
              coordinates={location}
              onChange={({lat, lng}) =>
                field.onChange({lat, lng, locality: t('stores:fields.pinnedLocation')})
              }
            />
          </FieldFrame>
          <LocationField label={t('create.location')} value={location} onChange={field.onChange} />
        </Card>
      </ScrollContent>
      <FooterBar>
        <ErrorBanner error={refusal} />
        <AppButton requiresNetwork label={t('create.submit')} onPress={submitForm} />
      </FooterBar>
    </>
  );
}
