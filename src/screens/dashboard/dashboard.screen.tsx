import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';

export function SalesDashboardScreen(): React.JSX.Element {
  const {t} = useTranslation();
  return <Screen title={t('tabs.Dashboard')} />;
}
