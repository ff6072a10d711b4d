import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { FolderGrant } from '@/src/infrastructure/files/folderContract';

export interface CloudState {
  folder: FolderGrant | null;
}

export interface CloudStatus {
  /** How the latest look at the folder went. */
  scan: 'idle' | 'scanning' | 'lapsed' | 'failed';
}

declare module '@/src/infrastructure/store/state' {
  interface RootState {
    cloud: CloudState;
    cloudStatus: CloudStatus;
  }
}

const noFolder: CloudState = { folder: null };
const idle: CloudStatus = { scan: 'idle' };

const cloudSlice = createSlice({
  name: 'cloud',
  initialState: noFolder,
  reducers: { folderGranted: (_state, { payload }: PayloadAction<FolderGrant>) => ({ folder: payload }) },
});

const statusSlice = createSlice({
  name: 'cloudStatus',
  initialState: idle,
  reducers: {
    scanStatusSet: (_state, { payload }: PayloadAction<CloudStatus['scan']>) => ({ scan: payload }),
  },
});

export const { folderGranted } = cloudSlice.actions;
export const { scanStatusSet } = statusSlice.actions;
export const cloudReducer = cloudSlice.reducer;
export const cloudStatusReducer = statusSlice.reducer;
