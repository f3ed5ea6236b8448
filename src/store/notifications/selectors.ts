import type { PushAvailability, PushPermission } from '@/services/push/pushService';
import { selectFavorite } from '../favorites';
import type { RootState } from '../store';
import { MASTER_SWITCH_ID } from './pushStatus';
import { selectExpectedSubscription, selectNotifyDepartmentIds } from './subscription';

export type UnavailableReason = 'browser' | 'unsupportedBuild' | 'unsupportedServer';

export function selectUnavailableReason(
  { operator: { config } }: RootState,
  availability: PushAvailability,
): UnavailableReason | null {
  if (availability.provider === null) return availability.reason;
  const lacksCredentials = config !== null && !config.pushProviders.includes(availability.provider);
  return lacksCredentials ? 'unsupportedServer' : null;
}

/** The user asked for notifications, and the permission was refused or later revoked. */
export function selectIsPermissionMissing({ pushStatus, settings }: RootState): boolean {
  const { permission, wasPermissionRefused } = pushStatus;
  const wasRequested = wasPermissionRefused || settings.notificationsEnabled;
  return wasRequested && permission !== null && permission !== 'granted';
}

/** Android does not distinguish "never asked" from "refused once" or "revoked"; the app does. */
export function selectPermission(state: RootState): PushPermission | null {
  return selectIsPermissionMissing(state) ? 'denied' : state.pushStatus.permission;
}

/**
 * The user opted in, but nothing can be delivered. The subscription is kept, so that delivery
 * resumes once the cause is removed, even if the app is not opened again.
 */
export function selectIsSuspended(state: RootState, availability: PushAvailability): boolean {
  const isBlocked =
    selectUnavailableReason(state, availability) !== null || selectIsPermissionMissing(state);
  return state.settings.notificationsEnabled && isBlocked;
}

export function selectIsSwitchOn(
  state: RootState,
  availability: PushAvailability,
  switchId: string,
): boolean {
  if (state.pushStatus.pendingSwitchIds.includes(switchId)) return true;
  const { notificationsEnabled, pushToken } = state.settings;
  if (!notificationsEnabled || pushToken === null) return false;
  if (selectIsSuspended(state, availability)) return false;
  return switchId === MASTER_SWITCH_ID || selectFavorite(state, switchId)?.notify === true;
}

/** A department's switch also turns on the master switch, which resumes this many others. */
export function selectResumedDepartmentCount(state: RootState, departmentId: string): number {
  if (state.settings.notificationsEnabled) return 0;
  return selectNotifyDepartmentIds(state).filter((id) => id !== departmentId).length;
}

export function selectSyncFailure(state: RootState): 'update' | 'deletion' | null {
  if (state.pushStatus.syncFailureCount === 0) return null;
  return selectExpectedSubscription(state) ? 'update' : 'deletion';
}
