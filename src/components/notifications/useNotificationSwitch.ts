import { useTranslation } from 'react-i18next';
import { useShowToast } from '@/components/ui/ToastProvider';
import { api } from '@/services/api';
import { useServices } from '@/services/services';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { disableSwitch, enableSwitch } from '@/store/notifications/registration';
import {
  selectIsSwitchOn,
  selectUnavailableReason,
  type UnavailableReason,
} from '@/store/notifications/selectors';

interface NotificationSwitch {
  isOn: boolean;
  isDisabled: boolean;
  onChange: (isOn: boolean) => void;
}

export function useUnavailableReason(): UnavailableReason | null {
  const { availability } = useServices().push;
  // Refreshes the stored configuration, from which the selector reads the server's providers.
  api.useGetConfigQuery(undefined, { skip: availability.provider === null });
  return useAppSelector((state) => selectUnavailableReason(state, availability));
}

export function useIsSwitchOn(switchId: string): boolean {
  const { availability } = useServices().push;
  return useAppSelector((state) => selectIsSwitchOn(state, availability, switchId));
}

/** The props of a `CardSwitch` for a department's id or for `MASTER_SWITCH_ID`. */
export function useNotificationSwitch(switchId: string): NotificationSwitch {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  return {
    isOn: useIsSwitchOn(switchId),
    isDisabled: useUnavailableReason() !== null,
    onChange: (isOn) => {
      dispatch(isOn ? enableSwitch(switchId) : disableSwitch(switchId)).catch(() =>
        showToast({ message: t('notifications.registrationFailed') }),
      );
    },
  };
}
