import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '@/api/generated';

type SignedInUser = Pick<User, 'id' | 'email' | 'displayName'>;

export interface AuthState {
  user: SignedInUser | null;
  /** The server rejected the refresh token. Local data stays readable, and sync is suspended. */
  isExpired: boolean;
}

const initialState: AuthState = { user: null, isExpired: false };

const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<SignedInUser>) => ({
      user: action.payload,
      isExpired: false,
    }),
    signInExpired(state, action: PayloadAction<{ userId: string }>) {
      if (state.user?.id === action.payload.userId) state.isExpired = true;
    },
    signedOut: () => initialState,
  },
  selectors: {
    selectAuth: (state) => state,
    selectUserId: (state) => state.user?.id ?? null,
    /** Null also while the sign-in is expired. */
    selectAuthorizedUserId: (state) => (state.isExpired ? null : (state.user?.id ?? null)),
  },
});

export const authReducer = authSlice.reducer;
export const { signedIn, signInExpired, signedOut } = authSlice.actions;
export const { selectAuth, selectUserId, selectAuthorizedUserId } = authSlice.selectors;
