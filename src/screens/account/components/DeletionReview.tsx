import {formatMoney} from '@gallihaat/models/money';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AlertBanner} from '../../../components/AlertBanner';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {FooterBar} from '../../../components/FooterBar';
import {Icon} from '../../../components/Icon';
import {MenuRow} from '../../../components/MenuRow';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {
  useDeleteResourceMutation,
  useGetDeletionPreviewQuery,
  type DeletionPath,
} from '../../../services/deletionApi';
import {BlockingOrders} from './BlockingOrders';

interface DeletionReviewProps {
  path: DeletionPath;
  title: string;
  consequences: string[];
  onDeleted: () => void;
}

/** Explains a deletion, lists what blocks it, and performs it after a confirmation. */
export function DeletionReview({
  path,
  title,
  consequences,
  onDeleted,
}: DeletionReviewProps): React.JSX.Element {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const previewQuery = useGetDeletionPreviewQuery(path);
  const [deleteResource, {error, isLoading}] = useDeleteResourceMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const result = await deleteResource(path);
    if (!result.error) {
      setIsConfirming(false);
      onDeleted();
    }
  }

  function renderBalanceWarning(
    key: 'buyerDue' | 'buyerAdvance' | 'storeDue' | 'storeAdvance',
    amountMinor: number = 0,
  ): React.ReactNode {
    return (
      amountMinor > 0 && (
        <AlertBanner
          tone="warning"
          message={t(`deletion.${key}`, {amount: formatMoney(amountMinor)})}
        />
      )
    );
  }

  return (
    <Screen title={title}>
      <QueryView query={previewQuery}>
        {({blockingOrders, buyerBalances, storeBalances}) => (
          <>
            <ScrollContent onRefresh={previewQuery.refetch}>
              {blockingOrders.length > 0 && <BlockingOrders orders={blockingOrders} />}
              <Card>
                <AppText variant="heading">{t('deletion.consequences')}</AppText>
                {consequences.map(consequence => (
                  <View key={consequence} className="flex-row gap-1">
                    <Icon name="circle-small" tone="danger" />
                    <AppText className="flex-1">{consequence}</AppText>
                  </View>
                ))}
              </Card>
              {renderBalanceWarning('buyerDue', buyerBalances?.dueMinor)}
              {renderBalanceWarning('buyerAdvance', buyerBalances?.advanceMinor)}
              {renderBalanceWarning('storeDue', storeBalances?.dueMinor)}
              {renderBalanceWarning('storeAdvance', storeBalances?.advanceMinor)}
              {storeBalances && (
                <Card>
                  <MenuRow
                    icon="download-outline"
                    label={t('deletion.exportFirst')}
                    onPress={() => navigation.navigate('DataExport')}
                  />
                </Card>
              )}
            </ScrollContent>
            <FooterBar>
              <AppButton
                requiresNetwork
                variant="danger"
                icon="trash-can-outline"
                label={title}
                isDisabled={blockingOrders.length > 0}
                onPress={() => setIsConfirming(true)}
              />
            </FooterBar>
          </>
        )}
      </QueryView>
      {isConfirming && (
        <ConfirmSheet
          title={title}
          message={t('deletion.irreversible')}
          action={{label: t('deletion.confirm'), isLoading, onPress: confirmDeletion}}
          error={error}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
