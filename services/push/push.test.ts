import notifee, { EventType } from '@notifee/react-native';
import { focusManager } from '@tanstack/react-query';
import BackgroundFetch from 'react-native-background-fetch';
import { callApi } from '../http';
import { session } from '../session';
import { streamApi } from '../stream';
import { pushChannel } from './channel';
import { watchPush } from './watchPush';

jest.mock('../http');
jest.mock('../stream');

const signedIn = { user: { id: 'aki' }, accessToken: 'first' };
const message = { id: 'n1', shopId: 's1', shopName: 'Suzuya', subjectId: null, body: 'News' };
const shown = { data: { json: JSON.stringify(message) } };

notifee.getInitialNotification.mockResolvedValue({ notification: shown });
watchPush(Promise.resolve());
const [[wake]] = BackgroundFetch.registerHeadlessTask.mock.calls;
const [[onBackgroundEvent]] = notifee.onBackgroundEvent.mock.calls;

beforeEach(() => {
  jest.useFakeTimers();
  session.set(signedIn);
  jest.clearAllMocks();
  callApi.mockResolvedValue({ items: [message] });
});

test('a closed app that the system wakes shows what has arrived, and always reports back', async () => {
  await wake({ taskId: 'one' });
  callApi.mockRejectedValue(new Error('offline'));
  await wake({ taskId: 'two' });
  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [{ title: 'Suzuya', body: 'News', android: { smallIcon: 'ic_notification' }, ...shown }],
  ]);
  expect(BackgroundFetch.finish.mock.calls).toEqual([['one'], ['two']]);
});

test('the tap that started the app waits for a handler, and is opened once', async () => {
  const opened = jest.fn();
  const stop = pushChannel.onOpen(opened);
  await onBackgroundEvent({ type: EventType.PRESS, detail: { notification: shown } });
  stop();
  expect(opened.mock.calls).toEqual([[message]]);
});

test('a logout clears the tray and drops what was on its way, and a renewed token does not', async () => {
  session.set({ ...signedIn, accessToken: 'second' });
  expect(notifee.cancelAllNotifications).not.toHaveBeenCalled();

  callApi.mockImplementation(async () => {
    session.set(null);
    return { items: [message] };
  });
  await wake({ taskId: 'one' });
  expect(notifee.cancelAllNotifications).toHaveBeenCalledTimes(1);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('the end of a proxy clears the tray', () => {
  session.set({ ...signedIn, proxy: { id: 'visit' } });
  notifee.cancelAllNotifications.mockClear();
  session.set(signedIn);
  expect(notifee.cancelAllNotifications).toHaveBeenCalledTimes(1);
});

test('the stream reconnects, makes up for a failed collection, and closes in the background', async () => {
  streamApi.mockRejectedValueOnce(new Error('dropped')).mockReturnValue(new Promise(() => {}));
  const unregister = pushChannel.register('device');
  await jest.runOnlyPendingTimersAsync();
  const { signal, onProgress } = streamApi.mock.calls[1][2];

  callApi.mockRejectedValueOnce(new Error('busy'));
  for (const event of ['collect', 'heartbeat', 'heartbeat']) {
    onProgress(event);
    await jest.runOnlyPendingTimersAsync();
  }
  expect(callApi).toHaveBeenCalledTimes(2);
  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);

  focusManager.setFocused(false);
  expect(signal.aborted).toBe(true);
  unregister();
  focusManager.setFocused(true);
  expect(streamApi).toHaveBeenCalledTimes(2);
});
