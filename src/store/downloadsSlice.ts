import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_DOWNLOAD_ENTRY, type DownloadEntry, type Transfer } from '@/domain/downloadState';
import { signedOut } from '@/store/authSlice';

/** The signed-in user's downloads, by trip id. */
type DownloadsState = Record<string, DownloadEntry>;

const initialState: DownloadsState = {};

const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    downloadChanged(state, action: PayloadAction<{ tripId: string } & Partial<DownloadEntry>>) {
      const { tripId, ...changes } = action.payload;
      state[tripId] = { ...EMPTY_DOWNLOAD_ENTRY, ...state[tripId], ...changes };
    },
    transferChanged(state, action: PayloadAction<{ tripId: string } & Partial<Transfer>>) {
      const { tripId, ...changes } = action.payload;
      const transfer = state[tripId]?.transfer;
      if (transfer) Object.assign(transfer, changes);
    },
    downloadRemoved(state, { payload: tripId }: PayloadAction<string>) {
      delete state[tripId];
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { downloadChanged, transferChanged, downloadRemoved } = downloadsSlice.actions;
export const downloadsReducer = downloadsSlice.reducer;

export function selectDownloadEntry(
  state: { downloads: DownloadsState },
  tripId: string,
): DownloadEntry {
  return state.downloads[tripId] ?? EMPTY_DOWNLOAD_ENTRY;
}
