import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OpenSession } from '@/domain/models';
import type { TrackingState } from '@/domain/tracking/trackingState';

/** A copy of the open session for the screens. SQLite holds the original. */
interface TrackingSliceState {
  session: OpenSession | null;
  trackingState: TrackingState | null;
}

const initialState: TrackingSliceState = { session: null, trackingState: null };

const trackingSlice = createSlice({
  name: 'tracking',
  initialState,
  reducers: {
    openSessionChanged: (_, { payload }: PayloadAction<TrackingSliceState | null>) =>
      payload ?? initialState,
    fixesRecorded: (state, { payload }: PayloadAction<TrackingState>) => ({
      session: state.session,
      trackingState: payload,
    }),
  },
});

export const { openSessionChanged, fixesRecorded } = trackingSlice.actions;
export const trackingReducer = trackingSlice.reducer;
