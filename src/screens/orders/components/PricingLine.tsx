import {formatMoney} from '@gallihaat/models/money';
import {isLineUnpriced, type OrderLine} from '@gallihaat/models/order';
import {UNITS} from '@gallihaat/models/units';
import {memo, useState} from 'react';
import {useController, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FormAmountField, FormTextField} from '../../../components/FormTextField';
import {IconButton} from '../../../components/IconButton';
import {QuantityField} from '../../../components/QuantityField';
import {SwitchRow} from '../../../components/SwitchRow';
import {useFormatters} from '../../../hooks/useFormatters';
import {
  getPricedUnit,
  previewLineTotal,
  type PricingFields,
  type PricingOutput,
} from '../pricingForm';
import {LineNote, LineRow} from './LineRow';

export type PricingControl = Control<PricingFields, unknown, PricingOutput>;

interface PricingLineProps {
  control: PricingControl;
  line: OrderLine;
  lineIndex: number;
}

function AvailableLineFields({control, line, lineIndex}: PricingLineProps): React.JSX.Element {
  const {t} = useTranslation(['orders', 'terms']);
  const path = `lines.${lineIndex}` as const;
  const quantity = useController({control, name: `${path}.quantity`});
  const catalogField = useController({control, name: `${path}.addToCatalog`}).field;
  const unitLabel = t(`terms:units.${getPricedUnit(quantity.field.value)}`);

  return (
    <>
      <FormAmountField
        control={control}
        name={`${path}.unitPrice`}
        label={t('pricing.price', {unit: unitLabel})}
      />
      <QuantityField
        units={line.isRequest ? UNITS : [line.unit]}
        value={quantity.field.value}
        onChange={quantity.field.onChange}
        errorMessage={quantity.formState.errors.lines?.[lineIndex]?.quantity?.qty?.message}
      />
      {line.isRequest && (
        <FormTextField control={control} name={`${path}.name`} label={t('pricing.name')} />
      )}
      {line.requestText !== null && line.storeItemId === null && (
        <SwitchRow
          label={t('pricing.addToCatalog')}
          value={catalogField.value}
          onChange={catalogField.onChange}
        />
      )}
    </>
  );
}

function LineEditor(props: PricingLineProps): React.JSX.Element {
  const {control, line, lineIndex} = props;
  const {t} = useTranslation('orders');
  const {formatQuantity} = useFormatters();
  const lineTotalMinor = useWatch({control, name: `lines.${lineIndex}`, compute: previewLineTotal});
  const unavailableField = useController({control, name: `lines.${lineIndex}.isUnavailable`}).field;

  return (
    <View className="gap-2">
      <View className="flex-row gap-3">
        <View className="flex-1">
          <AppText variant="heading">{line.name}</AppText>
          <AppText variant="secondary" tone="muted">
            {t('lines.originalQuantity', {
              quantity: formatQuantity(
                line.originalQty ?? line.qty,
                line.originalUnit ?? line.unit,
              ),
            })}
          </AppText>
          <LineNote note={line.note} />
        </View>
        {lineTotalMinor !== null && (
          <AppText variant="title">{formatMoney(lineTotalMinor)}</AppText>
        )}
      </View>
      {!unavailableField.value && <AvailableLineFields {...props} />}
      <SwitchRow
        label={t('lines.unavailable')}
        value={unavailableField.value}
        onChange={unavailableField.onChange}
      />
    </View>
  );
}

/** A line that already has a price starts collapsed, so a long order mounts few text inputs. */
export const PricingLine = memo(function PricingLineContent(
  props: PricingLineProps,
): React.JSX.Element {
  const {t} = useTranslation('orders');
  const {line} = props;
  const [isExpanded, setIsExpanded] = useState(isLineUnpriced(line));

  return (
    <View role="group" aria-label={line.name} className="rounded-card border border-border p-3">
      {isExpanded ? (
        <LineEditor {...props} />
      ) : (
        <LineRow line={line}>
          <IconButton
            icon="pencil-outline"
            label={t('pricing.edit', {name: line.name})}
            onPress={() => setIsExpanded(true)}
          />
        </LineRow>
      )}
    </View>
  );
});
