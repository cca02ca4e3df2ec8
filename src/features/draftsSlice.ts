import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {sessionEnded} from './sessionSlice';

/** Unsaved form values as JSON, which survive Android ending the process behind the camera. */
type DraftsState = Record<string, string>;

const initialState: DraftsState = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved: (state, action: PayloadAction<{draftKey: string; json: string}>) => {
      state[action.payload.draftKey] = action.payload.json;
    },
    draftDiscarded: (state, action: PayloadAction<string>) => {
      delete state[action.payload];
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
  },
});

export const {draftSaved, draftDiscarded} = draftsSlice.actions;
