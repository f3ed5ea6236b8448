import { Platform } from 'react-native';

export const AndroidImportance = { NONE: 2, HIGH: 6 };

export const addNotificationResponseReceivedListener = jest.fn();
export const addPushTokenListener = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const getDevicePushTokenAsync = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const getNotificationChannelAsync = jest.fn();
export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
export const unregisterForNotificationsAsync = jest.fn();

// Each test starts on a fresh install whose user grants the permission when prompted.
beforeEach(() => {
  addPushTokenListener.mockReturnValue({ remove: jest.fn() });
  getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc123' });
  getLastNotificationResponse.mockReturnValue(null);
  getNotificationChannelAsync.mockResolvedValue(null);
  getPermissionsAsync.mockResolvedValue({ status: 'undetermined', canAskAgain: true });
  requestPermissionsAsync.mockImplementation(() => {
    getPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });
    return getPermissionsAsync();
  });
  unregisterForNotificationsAsync.mockResolvedValue();
});
