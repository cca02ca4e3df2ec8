import type {Timestamp} from '@gallihaat/models/primitives';
import type {Unit} from '@gallihaat/models/units';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import type {IconName} from '../../../components/Icon';
import {StatusBadge} from '../../../components/StatusBadge';
import {useFormatters} from '../../../hooks/useFormatters';
import type {StatusTone} from '../../../utils/theme';

/** `expired` covers both an unanswered proposal and an agreed price that no longer applies. */
export type ProposalStatus = 'pending' | 'accepted' | 'rejected' | 'expired';

const BADGES: Record<ProposalStatus, {tone: StatusTone; icon: IconName}> = {
  pending: {tone: 'warning', icon: 'tag-outline'},
  accepted: {tone: 'success', icon: 'handshake-outline'},
  rejected: {tone: 'danger', icon: 'close'},
  expired: {tone: 'foreground', icon: 'timer-off-outline'},
};

interface ProposalPriceProps {
  priceMinor: number;
  unit: Unit;
  status: ProposalStatus;
  expiresAt: Timestamp | null;
}

export function ProposalPrice({
  priceMinor,
  unit,
  status,
  expiresAt,
}: ProposalPriceProps): React.JSX.Element {
  const {t} = useTranslation('chat');
  const {formatDate, formatUnitPrice} = useFormatters();
  const hasEnded = status === 'rejected' || status === 'expired';

  return (
    <View className="border-t border-border pt-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="title" tone={hasEnded ? 'muted' : 'foreground'}>
          {formatUnitPrice(priceMinor, unit)}
        </AppText>
        <StatusBadge label={t(`proposal.status.${status}`)} {...BADGES[status]} />
      </View>
      {expiresAt !== null && (
        <AppText variant="secondary" tone="muted">
          {t(status === 'accepted' ? 'proposal.priceValidUntil' : 'proposal.openUntil', {
            time: formatDate(expiresAt, 'dayMonthTime'),
          })}
        </AppText>
      )}
    </View>
  );
}
