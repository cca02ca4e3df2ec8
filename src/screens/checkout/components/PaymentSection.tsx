import type {PaymentMethod} from '@gallihaat/models/order';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {MenuRow} from '../../../components/MenuRow';
import {SectionTitle} from '../../../components/SectionTitle';

const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash',
  upi: 'cellphone-check',
  khata: 'notebook-outline',
};

interface PaymentSectionProps {
  methods: PaymentMethod[];
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
  /** True when the store must price the order first, so that UPI is paid later. */
  needsPricing: boolean;
}

export function PaymentSection({
  methods,
  value,
  onChange,
  needsPricing,
}: PaymentSectionProps): React.JSX.Element {
  const {t} = useTranslation('checkout');

  return (
    <>
      <SectionTitle title={t('payment.title')} />
      <Card className="p-3">
        <View role="radiogroup" aria-label={t('payment.title')} className="gap-2">
          {methods.map(method => {
            const textKey = method === 'upi' && needsPricing ? 'upiLater' : method;
            const isSelected = method === value;
            return (
              <MenuRow
                key={method}
                role="radio"
                aria-checked={isSelected}
                icon={METHOD_ICONS[method]}
                label={t(`payment.labels.${textKey}`)}
                description={t(`payment.hints.${textKey}`)}
                onPress={() => onChange(method)}
                trailing={
                  <Icon
                    name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                    tone={isSelected ? 'accent' : 'muted'}
                  />
                }
              />
            );
          })}
        </View>
      </Card>
    </>
  );
}
