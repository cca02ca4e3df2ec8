import type {Language} from '@gallihaat/models/language';
import type {Role} from '@gallihaat/models/primitives';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {sessionEnded} from './sessionSlice';

export const THEMES = ['system', 'light', 'dark'] as const;

interface Preferences {
  language: Language;
  theme: (typeof THEMES)[number];
  mode: Role;
  radiusKm: number;
  isOrderAlertEnabled: boolean;
  isMessageAlertEnabled: boolean;
  isVibrationEnabled: boolean;
}

const initialState: Preferences = {
  language: 'en',
  theme: 'system',
  mode: 'buyer',
  radiusKm: 3,
  isOrderAlertEnabled: true,
  isMessageAlertEnabled: true,
  isVibrationEnabled: true,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: builder => {
    // The sign-in screen needs language and theme. The next user must not inherit muted alerts.
    builder.addCase(sessionEnded, ({language, theme}) => ({...initialState, language, theme}));
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
