import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_APP_SETTINGS, type AppSettings } from '../domain/appSettings';

declare module '@/src/infrastructure/store/state' {
  interface RootState {
    appSettings: AppSettings;
  }
}

const appSettingsSlice = createSlice({
  name: 'appSettings',
  initialState: DEFAULT_APP_SETTINGS,
  reducers: {
    appSettingsChanged: (state, { payload }: PayloadAction<Partial<AppSettings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { appSettingsChanged } = appSettingsSlice.actions;
export const appSettingsReducer = appSettingsSlice.reducer;
