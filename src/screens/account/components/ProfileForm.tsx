import {personNameSchema, type User} from '@gallihaat/models/user';
import {withMessage} from '@gallihaat/models/validation';
import type {PropsWithChildren} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {AppButton} from '../../../components/AppButton';
import {Card} from '../../../components/Card';
import {ErrorBanner} from '../../../components/ErrorBanner';
import {FooterBar} from '../../../components/FooterBar';
import {FormTextField} from '../../../components/FormTextField';
import {LocationField} from '../../../components/LocationField';
import {ScrollContent} from '../../../components/ScrollContent';
import {useDraftForm} from '../../../hooks/useDraftForm';
import {useUpdateCurrentUserMutation} from '../../../services/usersApi';
import type {NamedLocation} from '../../../utils/fieldSchemas';

const profileFormSchema = z.object({
  name: personNameSchema,
  location: z.custom<NamedLocation | null>(Boolean, withMessage('locationRequired')),
});

interface ProfileFormProps extends PropsWithChildren {
  user: User;
  submitLabel: string;
  onSaved?: () => void;
}

/** The name and location fields, followed by `children`. */
export function ProfileForm({
  user,
  submitLabel,
  onSaved,
  children,
}: ProfileFormProps): React.JSX.Element {
  const {t} = useTranslation('account');
  const {name, lat, lng, locality} = user;
  // The key includes the location, so that an abandoned draft cannot undo a later move on Home.
  const {form, discardDraft} = useDraftForm(`profile:${lat}:${lng}`, profileFormSchema, {
    name,
    location: lat === null || lng === null ? null : {lat, lng, locality},
  });
  const [updateCurrentUser, {error, isLoading}] = useUpdateCurrentUserMutation();

  const submitProfile = form.handleSubmit(async values => {
    const result = await updateCurrentUser({name: values.name, ...values.location});
    if (result.data) {
      discardDraft();
      onSaved?.();
    }
  });

  return (
    <>
      <ScrollContent>
        <Card>
          <FormTextField
            control={form.control}
            name="name"
            label={t('profile.name')}
            hint={t('profile.nameHint')}
            autoCapitalize="words"
            autoComplete="name"
          />
        </Card>
        <Card>
          <Controller
            control={form.control}
            name="location"
            render={({field, fieldState}) => (
              <LocationField
                label={t('profile.location')}
                hint={t('profile.locationHint')}
                errorMessage={fieldState.error?.message}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
        {children}
      </ScrollContent>
      <FooterBar>
        <ErrorBanner error={error} onRetry={submitProfile} />
        <AppButton
          requiresNetwork
          label={submitLabel}
          isLoading={isLoading}
          onPress={submitProfile}
        />
      </FooterBar>
    </>
  );
}
