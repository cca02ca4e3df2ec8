import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {AppText} from '../../../components/AppText';
import {SwitchIndicator} from '../../../components/SwitchRow';

interface StockSwitchProps {
  itemName: string;
  inStock: boolean;
  onChange: (inStock: boolean) => void;
  /** Names the state beside the switch. */
  hasCaption?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function StockSwitch({
  itemName,
  inStock,
  onChange,
  hasCaption = false,
  isDisabled = false,
  className = '',
}: StockSwitchProps): React.JSX.Element {
  const {t} = useTranslation('catalog');
  return (
    <Pressable
      role="switch"
      aria-label={t('stockSwitch', {name: itemName})}
      aria-checked={inStock}
      disabled={isDisabled}
      onPress={() => onChange(!inStock)}
      className={`min-h-12 flex-row items-center gap-1 active:opacity-60 ${className}`}>
      {hasCaption && (
        <AppText variant="caption" tone={inStock ? 'success' : 'danger'} className="flex-1">
          {t(inStock ? 'inStock' : 'outOfStock')}
        </AppText>
      )}
      <SwitchIndicator isOn={inStock} />
    </Pressable>
  );
}
