import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiProblemKind } from '@/api/apiProblem';
import { signedIn, signedOut } from '@/store/authSlice';

export interface SyncStatus {
  isSyncing: boolean;
  /** Null until the signed-in user's trips have been synced completely once. */
  lastSyncedAt: number | null;
  /** Why the last trip sync failed. It stays set during a retry. */
  problem: ApiProblemKind | null;
}

export const initialSyncStatus: SyncStatus = {
  isSyncing: false,
  lastSyncedAt: null,
  problem: null,
};

const syncSlice = createSlice({
  name: 'sync',
  initialState: initialSyncStatus,
  reducers: {
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncSucceeded: (_state, action: PayloadAction<{ syncedAt: number }>) => ({
      ...initialSyncStatus,
      lastSyncedAt: action.payload.syncedAt,
    }),
    syncFailed(state, action: PayloadAction<ApiProblemKind>) {
      state.isSyncing = false;
      state.problem = action.payload;
    },
    syncCancelled(state) {
      state.isSyncing = false;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(signedIn, (state) => {
        state.problem = null;
      })
      .addCase(signedOut, () => initialSyncStatus);
  },
  selectors: { selectSyncStatus: (state) => state },
});

export const syncReducer = syncSlice.reducer;
export const { syncStarted, syncSucceeded, syncFailed, syncCancelled } = syncSlice.actions;
export const { selectSyncStatus } = syncSlice.selectors;
