import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** The tokens are in the keychain, and the profile is in the query cache. */
interface SessionState {
  userId: string | null;
}

const initialState: SessionState = {userId: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<SessionState>) => action.payload,
    /** Every slice with user data resets on this action. */
    sessionEnded: () => initialState,
  },
  selectors: {
    selectIsSignedIn: state => state.userId !== null,
  },
});

export const {sessionStarted, sessionEnded} = sessionSlice.actions;
export const {selectIsSignedIn} = sessionSlice.selectors;
