import {getNextQuantity, getPreviousQuantity} from '@gallihaat/models/quantityEntry';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {CartLine} from '../../features/cartLines';
import {useCartEditor} from '../../hooks/useCartEditor';
import {useFormatters} from '../../hooks/useFormatters';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';

interface QuantityStepperProps {
  storeId: string;
  line: CartLine;
  /** Called when the quantity itself is pressed. */
  onEdit: () => void;
}

export function QuantityStepper({storeId, line, onEdit}: QuantityStepperProps): React.JSX.Element {
  const {t} = useTranslation('checkout');
  const {formatQuantity} = useFormatters();
  const {replaceLine, removeLines} = useCartEditor(storeId);
  const {name, qty, unit} = line;
  const quantity = formatQuantity(qty, unit);
  const previousQty = getPreviousQuantity(qty, unit);

  return (
    <View className="flex-row items-center rounded-control border border-accent bg-accent/10">
      <IconButton
        icon={previousQty > 0 ? 'minus' : 'trash-can-outline'}
        label={t(previousQty > 0 ? 'line.decrease' : 'line.removeNamed', {name})}
        onPress={() =>
          previousQty > 0 ? replaceLine({...line, qty: previousQty}) : removeLines([line])
        }
      />
      <Pressable
        role="button"
        aria-label={t('line.editQuantity', {name, quantity})}
        onPress={onEdit}
        className="min-h-12 min-w-12 shrink items-center justify-center active:opacity-60">
        <AppText variant="heading" tone="accent" className="text-center underline">
          {quantity}
        </AppText>
      </Pressable>
      <IconButton
        icon="plus"
        label={t('line.increase', {name})}
        onPress={() => replaceLine({...line, qty: getNextQuantity(qty, unit)})}
      />
    </View>
  );
}
