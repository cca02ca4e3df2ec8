import {amountFieldSchema} from '@gallihaat/models/money';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {AlertBanner} from '../../../components/AlertBanner';
import {FormSheet} from '../../../components/FormSheet';
import {FormAmountField} from '../../../components/FormTextField';
import {useFormatters} from '../../../hooks/useFormatters';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useThreadContext, type ProposalSubject} from '../threadContext';
import {useSingleFlight} from '../useSingleFlight';
import {ItemSummary} from './ItemSummary';

const proposalFormSchema = z.object({proposedPriceMinor: amountFieldSchema});

interface ProposalSheetProps {
  subject: ProposalSubject;
  onClose: () => void;
  /** Called in place of `onClose` once the proposal is in the outbox. */
  onQueued?: () => void;
}

export function ProposalSheet({
  subject,
  onClose,
  onQueued = onClose,
}: ProposalSheetProps): React.JSX.Element {
  const {storeItemId, item, peerPriceMinor} = subject;
  const {t} = useTranslation(['chat', 'terms']);
  const {formatUnitPrice} = useFormatters();
  const {queueMessage} = useThreadContext();
  const form = useSchemaForm(proposalFormSchema, {proposedPriceMinor: ''});

  const sendProposal = useSingleFlight(
    form.handleSubmit(({proposedPriceMinor}) => {
      queueMessage({type: 'proposal', storeItemId, item, proposedPriceMinor});
      onQueued();
    }),
  );

  return (
    <FormSheet
      title={t('proposal.start')}
      isDirty={form.formState.isDirty}
      action={{label: t('proposal.send'), onPress: sendProposal}}
      onClose={onClose}>
      <ItemSummary item={item} />
      {peerPriceMinor ? (
        <AlertBanner
          tone="accent"
          icon="tag-outline"
          message={t('proposal.peerPrice', {price: formatUnitPrice(peerPriceMinor, item.unit)})}
        />
      ) : null}
      <FormAmountField
        autoFocus
        control={form.control}
        name="proposedPriceMinor"
        label={t('proposal.priceLabel', {unit: t(`terms:units.${item.unit}`)})}
        hint={t('proposal.hint')}
        onSubmitEditing={sendProposal}
      />
    </FormSheet>
  );
}
