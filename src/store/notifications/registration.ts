import { setNotify } from '../favorites';
import { updateSettings } from '../settings';
import type { AppThunk } from '../store';
import {
  cancelOptIns,
  endOptIn,
  MASTER_SWITCH_ID,
  recordRefusal,
  setPermission,
  startOptIn,
} from './pushStatus';

/** Invalidates the token unless a switch needs it. */
function releaseUnusedToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { push }) => {
    const { settings, pushStatus } = getState();
    const isNeeded = settings.notificationsEnabled || pushStatus.pendingSwitchIds.length > 0;
    if (isNeeded || settings.pushToken === null) return;
    try {
      await push.unregister();
      dispatch(updateSettings({ pushToken: null }));
    } catch {
      // The token stays stored, so that `refreshRegistration` retries.
    }
  };
}

/** Rejects when the device issues no token. Without permission, the switch stays off. */
export function enableSwitch(switchId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { push }) => {
    dispatch(startOptIn(switchId));
    try {
      const pushToken = await push.register();
      dispatch(setPermission(pushToken === null ? 'denied' : 'granted'));
      dispatch(pushToken === null ? recordRefusal() : updateSettings({ pushToken }));
      const isCanceled = !getState().pushStatus.pendingSwitchIds.includes(switchId);
      if (pushToken === null || isCanceled) return;
      if (switchId !== MASTER_SWITCH_ID) {
        dispatch(setNotify({ departmentId: switchId, notify: true }));
      }
      dispatch(updateSettings({ notificationsEnabled: true }));
    } finally {
      dispatch(endOptIn(switchId));
      await dispatch(releaseUnusedToken());
    }
  };
}

/** Takes effect at once, also offline. The master switch keeps each favorite's `notify`. */
export function disableSwitch(switchId: string): AppThunk<Promise<void>> {
  return (dispatch) => {
    if (switchId === MASTER_SWITCH_ID) {
      dispatch(cancelOptIns());
      dispatch(updateSettings({ notificationsEnabled: false }));
    } else {
      dispatch(endOptIn(switchId));
      dispatch(setNotify({ departmentId: switchId, notify: false }));
    }
    return dispatch(releaseUnusedToken());
  };
}

export function storeRotatedToken(pushToken: string): AppThunk<void> {
  return (dispatch, getState) => {
    if (getState().settings.notificationsEnabled) dispatch(updateSettings({ pushToken }));
  };
}

/** Reads the permission and, after opt-in, the token. Never shows the system prompt. */
export function refreshRegistration(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { push }) => {
    try {
      const permission = await push.getPermission();
      dispatch(setPermission(permission));
      if (permission === 'granted' && getState().settings.notificationsEnabled) {
        const pushToken = await push.register();
        if (pushToken !== null) dispatch(storeRotatedToken(pushToken));
      }
    } catch {
      // The stored token stays subscribed until the next return or reconnection reads it again.
    }
    await dispatch(releaseUnusedToken());
  };
}
