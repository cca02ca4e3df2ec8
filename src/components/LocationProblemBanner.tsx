import {useTranslation} from 'react-i18next';
import {usePlatformServices} from '../context/platformContext';
import type {LocationProblem} from '../hooks/useDeviceLocation';
import {AlertBanner} from './AlertBanner';

export function LocationProblemBanner({
  problem,
}: {
  problem: LocationProblem | null;
}): React.JSX.Element | null {
  const {t} = useTranslation(['location', 'common']);
  const {urlOpener} = usePlatformServices();
  if (!problem) {
    return null;
  }
  const isFixedInSettings = problem === 'blocked' || problem === 'approximate';

  return (
    <AlertBanner
      tone="warning"
      message={t(`problems.${problem}`)}
      action={
        isFixedInSettings
          ? {label: t('common:openSettings'), onPress: () => urlOpener.openAppSettings()}
          : undefined
      }
    />
  );
}
