import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UserSettings } from '@/api/generated';
import type { Settings, Units } from '@/domain/models';
import { type AuthState, selectUserId } from '@/store/authSlice';

export type TipName = 'battery' | 'backgroundLocation' | 'notifications';

interface AccountSettings {
  values: Settings;
  /** The server has not yet accepted the current values. */
  isPending: boolean;
}

interface SettingsState {
  byUserId: Partial<Record<string, AccountSettings>>;
  /** Tips explain the phone's battery and permissions, so all accounts share this list. */
  seenTips: TipName[];
}

interface StateWithSettings {
  auth: AuthState;
  settings: SettingsState;
}

const DEFAULT_SETTINGS: Settings = {
  units: 'km',
  offRouteAlert: true,
  nearStayAlert: true,
  offRouteThresholdM: 50,
  turnAlert: false,
  keepScreenOn: false,
};

const initialState: SettingsState = { byUserId: {}, seenTips: [] };

/** Omits the settings that stay on the phone. */
function pickServerSettings(settings: UserSettings): UserSettings {
  const { units, offRouteAlert, nearStayAlert, offRouteThresholdM } = settings;
  return { units, offRouteAlert, nearStayAlert, offRouteThresholdM };
}

function haveEqualServerSettings(first: UserSettings, second: UserSettings): boolean {
  return JSON.stringify(pickServerSettings(first)) === JSON.stringify(pickServerSettings(second));
}

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsReceived(
      state,
      action: PayloadAction<{ userId: string; received: UserSettings; localeUnits: Units }>,
    ) {
      const { userId, received, localeUnits } = action.payload;
      const account = state.byUserId[userId];
      if (account?.isPending) return;
      const units = received.units ?? localeUnits;
      state.byUserId[userId] = {
        values: { ...DEFAULT_SETTINGS, ...account?.values, ...received, units },
        isPending: received.units === null,
      };
    },

    settingsChanged(state, action: PayloadAction<{ userId: string; changes: Partial<Settings> }>) {
      const account = state.byUserId[action.payload.userId];
      if (!account) return;
      const values = { ...account.values, ...action.payload.changes };
      if (!haveEqualServerSettings(account.values, values)) account.isPending = true;
      account.values = values;
    },

    settingsAccepted(state, action: PayloadAction<{ userId: string; sent: UserSettings }>) {
      const account = state.byUserId[action.payload.userId];
      if (account && haveEqualServerSettings(account.values, action.payload.sent)) {
        account.isPending = false;
      }
    },

    tipSeen(state, action: PayloadAction<TipName>) {
      if (!state.seenTips.includes(action.payload)) state.seenTips.push(action.payload);
    },
  },
});

export const settingsReducer = settingsSlice.reducer;
export const { settingsReceived, settingsChanged, settingsAccepted, tipSeen } =
  settingsSlice.actions;

export function selectSettings(state: StateWithSettings): Settings {
  const userId = selectUserId(state);
  const account = userId === null ? undefined : state.settings.byUserId[userId];
  return account?.values ?? DEFAULT_SETTINGS;
}

export function selectPendingSettings(
  state: StateWithSettings,
  userId: string,
): UserSettings | null {
  const account = state.settings.byUserId[userId];
  return account?.isPending ? pickServerSettings(account.values) : null;
}

export function selectSeenTips(state: StateWithSettings): TipName[] {
  return state.settings.seenTips;
}
