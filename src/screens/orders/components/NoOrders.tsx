import type {Role} from '@gallihaat/models/primitives';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';

interface NoOrdersProps {
  scope: Role | 'store' | 'filter';
  onPress: () => void;
}

export function NoOrders({scope, onPress}: NoOrdersProps): React.JSX.Element {
  const {t} = useTranslation('orders');
  return (
    <EmptyState
      icon="receipt-text-outline"
      title={scope === 'filter' ? undefined : t('list.emptyTitle')}
      message={t(`list.empty.${scope}`)}
      action={{label: t(`list.emptyAction.${scope}`), onPress}}
    />
  );
}
