import {SEARCH_RADII_KM} from '@gallihaat/models/store';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {OptionSheet} from '../../../components/OptionSheet';
import {useFormatters} from '../../../hooks/useFormatters';
import {useSearchRadius} from '../useSearchRadius';

export function RadiusSelector(): React.JSX.Element {
  const {t} = useTranslation('home');
  const {formatDistance} = useFormatters();
  const {radiusKm, setRadiusKm} = useSearchRadius();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('radius')}: ${formatDistance(radiusKm)}`}
        onPress={openSheet}
        className="min-h-12 flex-row items-center rounded-control bg-accent/10 pl-3 pr-1.5 active:opacity-70">
        <AppText variant="heading" tone="accent" maxFontSizeMultiplier={1.4}>
          {formatDistance(radiusKm)}
        </AppText>
        <Icon name="chevron-down" tone="accent" />
      </Pressable>
      {isOpen && (
        <OptionSheet
          label={t('radius')}
          options={SEARCH_RADII_KM.map(value => ({value, label: formatDistance(value)}))}
          value={radiusKm}
          onChange={setRadiusKm}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
