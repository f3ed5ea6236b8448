import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  setNotificationHandler,
} from 'expo-notifications';
import { createPushService } from '@/services/push/createPushService';

jest.mock('expo-notifications', () => jest.requireActual('./expoNotificationsMock'));

const [handlerSetOnImport] = setNotificationHandler.mock.lastCall;

const listener = jest.fn();

const buildResponse = (identifier, data) => ({
  notification: { request: { identifier, content: { data } } },
});

const LAUNCH_RESPONSE = buildResponse('message-1', { incidentId: 'first' });

const emitResponse = (response) =>
  addNotificationResponseReceivedListener.mock.lastCall[0](response);

test('importing the service makes notifications visible in the foreground', async () => {
  expect(await handlerSetOnImport.handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

test('each tap reports its incident id', () => {
  createPushService().onOpen(listener);

  emitResponse(buildResponse('message-1', { incidentId: 'first' }));
  emitResponse(buildResponse('message-2', { incidentId: 'second' }));

  expect(listener.mock.calls).toEqual([['first'], ['second']]);
});

test('the tap that launched the app is reported and cleared', () => {
  getLastNotificationResponse.mockReturnValue(LAUNCH_RESPONSE);

  createPushService().onOpen(listener);

  expect(listener.mock.calls).toEqual([['first']]);
  expect(clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap before the first listener is buffered', () => {
  const push = createPushService();
  emitResponse(LAUNCH_RESPONSE);

  push.onOpen(listener);

  expect(listener.mock.calls).toEqual([['first']]);
});

test('a tap that is both the last response and an event is reported once', () => {
  getLastNotificationResponse.mockReturnValue(LAUNCH_RESPONSE);
  createPushService().onOpen(listener);

  emitResponse(LAUNCH_RESPONSE);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a reported tap is not repeated for a later listener', () => {
  getLastNotificationResponse.mockReturnValue(LAUNCH_RESPONSE);
  const push = createPushService();
  const removeFirstListener = push.onOpen(jest.fn());
  removeFirstListener();

  push.onOpen(listener);

  expect(listener).not.toHaveBeenCalled();
});

test.each([null, {}, { incidentId: 42 }, { incidentId: '' }])('the data %j is ignored', (data) => {
  createPushService().onOpen(listener);

  emitResponse(buildResponse('message-1', data));

  expect(listener).not.toHaveBeenCalled();
});
