import type {SendMessageInput, ThreadKey} from '@gallihaat/models/chat';
import type {UploadedMedia} from '@gallihaat/models/media';
import type {SendAcknowledgement} from '@gallihaat/models/socketEvents';
import {
  messageDequeued,
  messageFailed,
  photoUploaded,
  type OutboxEntry,
} from '../features/outboxSlice';
import type {AppThunk} from '../features/reduxStore';
import type {LocalFile} from '../platform/platformServices';
import {chatApi} from '../services/chatApi';
import {uploadFile} from '../services/fileUpload';
import {isRequestFailure, STORAGE_FAILURE, type RequestFailure} from '../services/requestFailure';
import {cacheMessage} from './cacheUpdates';
import type {RealtimeSocket} from './socketConnection';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;

// An unreadable file fails like a lost connection, and must not hold up the queue for ever.
const MAX_UPLOAD_RETRY_COUNT = 5;

/** These errors say nothing about the message itself. */
const TRANSIENT_ERROR_CODES = ['DATABASE_UNAVAILABLE', 'RATE_LIMITED', 'UNAUTHENTICATED'];

const NO_RESPONSE: RequestFailure = {status: null};

/** Resolves to the failure, or to null on success. */
type DeliveryStep = AppThunk<Promise<RequestFailure | null>>;

export function removeOutboxEntry({id, photoFile}: OutboxEntry): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {platformServices: {crashReporter, fileStorage}}) => {
    dispatch(messageDequeued(id));
    if (photoFile) {
      await fileStorage
        .deletePersistedFile(photoFile)
        .catch(error => crashReporter.reportError(error));
    }
  };
}

function uploadPhoto(entryId: string, file: LocalFile): DeliveryStep {
  return async (dispatch, _getState, services) => {
    const result = await uploadFile<UploadedMedia>(services, '/media', {file});
    if ('error' in result) {
      return result.error;
    }
    dispatch(photoUploaded({id: entryId, url: result.data.url}));
    return null;
  };
}

function createThread(threadKey: ThreadKey): DeliveryStep {
  return async dispatch => {
    const {data, error} = await dispatch(
      chatApi.endpoints.openThread.initiate(threadKey, {subscribe: false, forceRefetch: true}),
    );
    if (data) {
      return null;
    }
    return isRequestFailure(error) ? error : NO_RESPONSE;
  };
}

function buildSendInput(entry: OutboxEntry, threadId: string): SendMessageInput {
  const {id, type, body, storeItemId, proposedPriceMinor, item} = entry;
  // The server ignores the fields that `type` does not use.
  const input = {id, threadId, type, body, storeItemId, proposedPriceMinor, unit: item?.unit};
  return input as SendMessageInput;
}

function sendEntry(socket: RealtimeSocket, entry: OutboxEntry, threadId: string): DeliveryStep {
  return async (dispatch, _getState, {flushPersistedState}) => {
    // After a crash, the same id and content are sent again.
    if (!(await flushPersistedState())) {
      return STORAGE_FAILURE;
    }

    let acknowledgement: SendAcknowledgement;
    try {
      acknowledgement = await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck('message:send', buildSendInput(entry, threadId));
    } catch {
      // A timeout on a connected socket means a half-open connection. Closing it causes a reconnect.
      if (socket.connected) {
        socket.disconnect();
      }
      return NO_RESPONSE;
    }
    if ('error' in acknowledgement) {
      return {status: null, ...acknowledgement.error};
    }
    dispatch(cacheMessage(acknowledgement.message));
    await dispatch(removeOutboxEntry(entry));
    return null;
  };
}

/**
 * Performs the next step that `entry` needs: uploading its photo, creating its thread or sending
 * it. A refusal marks the entry as failed. After any other failure, `shouldRetry` is true.
 */
export function advanceDelivery(
  socket: RealtimeSocket,
  entry: OutboxEntry,
  retryCount: number,
): AppThunk<Promise<{shouldRetry: boolean}>> {
  return async (dispatch, getState) => {
    const threadKey = {storeId: entry.storeId, buyerId: entry.buyerId};
    const thread = chatApi.endpoints.openThread.select(threadKey)(getState()).data;
    let failure: RequestFailure | null;
    let canRetry = true;

    if (entry.photoFile && entry.body === '') {
      failure = await dispatch(uploadPhoto(entry.id, entry.photoFile));
      canRetry = retryCount < MAX_UPLOAD_RETRY_COUNT;
    } else if (thread) {
      failure = await dispatch(sendEntry(socket, entry, thread.id));
    } else {
      failure = await dispatch(createThread(threadKey));
    }
    if (!failure) {
      return {shouldRetry: false};
    }

    const shouldRetry = canRetry && (!failure.code || TRANSIENT_ERROR_CODES.includes(failure.code));
    if (!shouldRetry) {
      dispatch(messageFailed({id: entry.id, failure}));
    }
    return {shouldRetry};
  };
}
