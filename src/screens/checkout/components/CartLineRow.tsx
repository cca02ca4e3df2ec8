import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {CartLineSheet} from '../../../components/cart/CartLineSheet';
import {LineSummary} from '../../../components/cart/LineSummary';
import {QuantityStepper} from '../../../components/cart/QuantityStepper';
import {Icon} from '../../../components/Icon';
import {useCartEditor} from '../../../hooks/useCartEditor';
import {getCurrentLine, type QuotedLine} from '../../../utils/quotedLines';

interface CartLineRowProps extends QuotedLine {
  storeId: string;
  isLocked: boolean;
}

export const CartLineRow = memo(function CartLineCard({
  storeId,
  line,
  quoteLine,
  isLocked,
}: CartLineRowProps): React.JSX.Element {
  const {t} = useTranslation('checkout');
  const {removeLines} = useCartEditor(storeId);
  const [isEditing, setIsEditing] = useState(false);
  const currentLine = getCurrentLine({line, quoteLine});
  const isUnavailable = quoteLine?.isUnavailable ?? false;

  return (
    <Card className="gap-1 p-3">
      <LineSummary line={line} quoteLine={quoteLine} hasQuantity={isLocked} />
      {!isLocked && isUnavailable && (
        <AppButton
          variant="danger"
          icon="trash-can-outline"
          label={t('line.remove')}
          accessibilityLabel={t('line.removeNamed', {name: currentLine.name})}
          onPress={() => removeLines([line])}
          className="self-end"
        />
      )}
      {!isLocked && !isUnavailable && (
        <View className="flex-row flex-wrap items-center justify-end gap-x-3">
          <Pressable
            role="button"
            onPress={() => setIsEditing(true)}
            className="min-h-12 min-w-24 flex-1 flex-row items-center gap-1.5 active:opacity-60">
            <Icon name="pencil-outline" size={16} tone="accent" />
            <AppText
              variant="secondary"
              tone={line.note ? 'foreground' : 'accent'}
              className="flex-1">
              {line.note || t('line.addNote')}
            </AppText>
          </Pressable>
          <QuantityStepper storeId={storeId} line={currentLine} onEdit={() => setIsEditing(true)} />
        </View>
      )}
      {isEditing && (
        <CartLineSheet storeId={storeId} line={currentLine} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
});
