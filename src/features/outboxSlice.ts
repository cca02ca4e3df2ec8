import type {MessageContent, ThreadKey} from '@gallihaat/models/chat';
import type {Timestamp} from '@gallihaat/models/primitives';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {v4 as generateUuid} from 'uuid';
import type {LocalFile} from '../platform/platformServices';
import type {RequestFailure} from '../services/requestFailure';
import {sessionEnded} from './sessionSlice';

export interface OutboxEntry extends MessageContent, ThreadKey {
  /** Becomes the message's id, which makes a repeated send idempotent. */
  id: string;
  queuedAt: Timestamp;
  /** A photo's `body` is empty until this file is uploaded. */
  photoFile: LocalFile | null;
  /** A failed entry is skipped until the user retries or deletes it. */
  failure: RequestFailure | null;
}

export type OutgoingContent = Pick<MessageContent, 'type'> &
  Partial<MessageContent & Pick<OutboxEntry, 'photoFile'>>;

interface OutboxState {
  /** Oldest first. */
  entries: OutboxEntry[];
}

const initialState: OutboxState = {entries: []};

function buildEntry({storeId, buyerId}: ThreadKey, content: OutgoingContent): OutboxEntry {
  return {
    id: generateUuid(),
    storeId,
    buyerId,
    queuedAt: new Date().toISOString(),
    body: '',
    storeItemId: null,
    item: null,
    proposedPriceMinor: null,
    photoFile: null,
    failure: null,
    ...content,
  };
}

function findEntry(state: OutboxState, entryId: string): OutboxEntry | undefined {
  return state.entries.find(entry => entry.id === entryId);
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    messageQueued: {
      prepare: (threadKey: ThreadKey, content: OutgoingContent) => ({
        payload: buildEntry(threadKey, content),
      }),
      reducer: (state, action: PayloadAction<OutboxEntry>) => {
        state.entries.push(action.payload);
      },
    },
    photoUploaded: (state, {payload}: PayloadAction<{id: string; url: string}>) => {
      const entry = findEntry(state, payload.id);
      // The first URL stays, because the server refuses a known id with other content.
      if (entry?.body === '') {
        entry.body = payload.url;
      }
    },
    messageFailed: (state, {payload}: PayloadAction<{id: string; failure: RequestFailure}>) => {
      const entry = findEntry(state, payload.id);
      if (entry) {
        entry.failure = payload.failure;
      }
    },
    messageRetried: (state, action: PayloadAction<string>) => {
      const entry = findEntry(state, action.payload);
      if (entry) {
        entry.failure = null;
      }
    },
    messageDequeued: (state, action: PayloadAction<string>) => {
      state.entries = state.entries.filter(entry => entry.id !== action.payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectOutboxEntries: state => state.entries,
    selectNextOutboxEntry: state => state.entries.find(entry => !entry.failure),
    selectUnsentMessageCount: state => state.entries.length,
  },
});

export const {messageQueued, photoUploaded, messageFailed, messageRetried, messageDequeued} =
  outboxSlice.actions;
export const {selectOutboxEntries, selectNextOutboxEntry, selectUnsentMessageCount} =
  outboxSlice.selectors;
