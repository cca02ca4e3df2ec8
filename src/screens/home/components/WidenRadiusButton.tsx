import {useTranslation} from 'react-i18next';
import {AppButton, type AppButtonProps} from '../../../components/AppButton';
import {useSearchRadius} from '../useSearchRadius';

/** Nothing renders at the largest radius. */
export function WidenRadiusButton({
  variant,
}: Pick<AppButtonProps, 'variant'>): React.JSX.Element | null {
  const {t} = useTranslation('home');
  const {widerRadiusKm, setRadiusKm} = useSearchRadius();
  if (widerRadiusKm === undefined) {
    return null;
  }
  return (
    <AppButton
      variant={variant}
      icon="radar"
      label={t('widenRadius', {radiusKm: widerRadiusKm})}
      onPress={() => setRadiusKm(widerRadiusKm)}
    />
  );
}
