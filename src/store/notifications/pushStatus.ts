import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { api } from '@/services/api';
import type { PushPermission } from '@/services/push/pushService';
import { removeFavorite } from '../favorites';

/** The id of the switch in Settings. Every other switch has the id of its department. */
export const MASTER_SWITCH_ID = 'master';

interface PushStatus {
  /** Null until it has been read. */
  permission: PushPermission | null;
  wasPermissionRefused: boolean;
  /** Switches that were turned on and are waiting for the permission or the token. */
  pendingSwitchIds: string[];
  isSyncing: boolean;
  /** Consecutive failures; a successful sync resets it. */
  syncFailureCount: number;
  /** Counts returns to the foreground and reconnections, so that effects can depend on them. */
  resumeCount: number;
}

const initialState: PushStatus = {
  permission: null,
  wasPermissionRefused: false,
  pendingSwitchIds: [],
  isSyncing: false,
  syncFailureCount: 0,
  resumeCount: 0,
};

function removePendingSwitch(status: PushStatus, { payload }: PayloadAction<string>): void {
  status.pendingSwitchIds = status.pendingSwitchIds.filter((switchId) => switchId !== payload);
}

/** The part of the notification state that does not outlive the process. */
const pushStatusSlice = createSlice({
  name: 'pushStatus',
  initialState,
  reducers: {
    setPermission: (status, { payload }: PayloadAction<PushPermission>) => {
      status.permission = payload;
    },
    recordRefusal: (status) => {
      status.wasPermissionRefused = true;
    },
    startOptIn: (status, { payload: switchId }: PayloadAction<string>) => {
      status.pendingSwitchIds.push(switchId);
    },
    endOptIn: removePendingSwitch,
    cancelOptIns: (status) => {
      status.pendingSwitchIds = [];
    },
    startSync: (status) => {
      status.isSyncing = true;
    },
    endSync: (status, { payload }: PayloadAction<{ hasFailed: boolean }>) => {
      status.isSyncing = false;
      status.syncFailureCount = payload.hasFailed ? status.syncFailureCount + 1 : 0;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(removeFavorite, removePendingSwitch)
      .addMatcher(isAnyOf(api.internalActions.onFocus, api.internalActions.onOnline), (status) => {
        status.resumeCount += 1;
      }),
});

export const {
  setPermission,
  recordRefusal,
  startOptIn,
  endOptIn,
  cancelOptIns,
  startSync,
  endSync,
} = pushStatusSlice.actions;

export const pushStatusReducer = pushStatusSlice.reducer;
