import type {Message, ProposalAction} from '@gallihaat/models/chat';
import type {Timestamp} from '@gallihaat/models/primitives';
import type {ServiceContext} from '../../context';
import type {Database} from '../../database/database';
import {ApiError} from '../../http/apiError';
import {assertNotBlocked} from '../blocks/blocks.service';
import {publishChatEvent} from './chatEvents';
import {
  findAcceptanceRefusal,
  getProposalExpiry,
  mapMessage,
  requireMessageRecord,
  type MessageRecord,
} from './messageRecords';
import {lockParticipants, requireParticipant, type Participant} from './participants.service';

const STATE_AFTER_ACTION = {accept: 'accepted', reject: 'rejected'} as const;

/** A new proposal replaces the pending one for its item. Returns the ids that were rejected. */
export async function rejectPendingProposals(
  transaction: Database,
  {threadId, storeItemId}: {threadId: string; storeItemId: string},
): Promise<string[]> {
  const proposals = await transaction
    .updateTable('messages')
    .set({proposalState: 'rejected'})
    .where(({and}) => and({threadId, storeItemId, proposalState: 'pending'}))
    .returning('id')
    .execute();
  return proposals.map(proposal => proposal.id);
}

/** Locks out a concurrent answer, counter-proposal or unit change, then rereads the proposal. */
async function lockProposal(
  transaction: Database,
  participant: Participant,
  {id, storeItemId}: MessageRecord,
): Promise<MessageRecord> {
  await lockParticipants(transaction, participant);
  await transaction
    .selectFrom('storeItems')
    .select('id')
    .where('id', '=', storeItemId)
    .forShare()
    .execute();
  await transaction.selectFrom('messages').select('id').where('id', '=', id).forUpdate().execute();
  return requireMessageRecord(transaction, id);
}

async function saveAgreedPrice(
  transaction: Database,
  buyerId: string,
  proposal: MessageRecord,
  timestamp: Timestamp,
): Promise<void> {
  const {id: messageId, storeItemId, proposedPriceMinor: priceMinor} = proposal;
  const refusal = findAcceptanceRefusal(proposal, timestamp);
  if (refusal || storeItemId === null || priceMinor === null) {
    throw new ApiError(
      refusal ?? 'PROPOSAL_ITEM_CHANGED',
      `Proposal ${messageId} cannot be accepted at ${timestamp}`,
    );
  }
  const price = {messageId, priceMinor, expiresAt: getProposalExpiry(timestamp)};
  await transaction
    .insertInto('proposalPrices')
    .values({buyerId, storeItemId, ...price})
    .onConflict(conflict => conflict.columns(['buyerId', 'storeItemId']).doUpdateSet(price))
    .execute();
}

/** Repeating an answer changes nothing, so a retry does not extend the agreed price. */
export async function answerProposal(
  context: ServiceContext,
  userId: string,
  messageId: string,
  action: ProposalAction,
): Promise<Message> {
  const {clock, database, events} = context;
  const record = await requireMessageRecord(database, messageId);
  const participant = await requireParticipant(database, record.threadId, userId);
  if (record.type !== 'proposal') {
    throw new ApiError('NOT_FOUND', `Message ${messageId} has type "${record.type}"`);
  }
  if (record.senderId === userId) {
    throw new ApiError('OWN_PROPOSAL', `User ${userId} sent proposal ${messageId}`);
  }
  await assertNotBlocked(database, userId, participant.peerId);

  const proposalState = STATE_AFTER_ACTION[action];
  const hasChanged = await database.transaction().execute(async transaction => {
    const proposal = await lockProposal(transaction, participant, record);
    if (proposal.proposalState === proposalState) {
      return false;
    }
    if (proposal.proposalState !== 'pending') {
      throw new ApiError('PROPOSAL_ANSWERED', `Proposal ${messageId} is ${proposal.proposalState}`);
    }
    if (action === 'accept') {
      await saveAgreedPrice(transaction, participant.buyerId, proposal, clock.getTimestamp());
    }
    await transaction
      .updateTable('messages')
      .set({proposalState})
      .where('id', '=', messageId)
      .execute();
    return true;
  });

  const message = mapMessage(context, await requireMessageRecord(database, messageId));
  if (hasChanged) {
    publishChatEvent(events, 'proposal:update', message, participant);
  }
  return message;
}
