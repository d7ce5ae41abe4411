import { focusManager, onlineManager } from '@tanstack/react-query';
import { notificationsApi, type LiveSignal } from '@shopbell/shared/api/notifications';
import { SECOND } from '@shopbell/shared/durations';
import { streamApi } from '../stream';

const RECONNECT_AFTER = 5 * SECOND;

/** Keeps the live stream open while the app is in front and online, until the result is called. */
export function listenWhileOpen(collect: () => Promise<void>): () => void {
  let stream: AbortController | undefined;
  let reconnection: ReturnType<typeof setTimeout> | undefined;
  let isBehind = false;

  // A collection that fails is made up for at the next heartbeat.
  function onProgress(signal: LiveSignal) {
    if (signal === 'heartbeat' && !isBehind) return;
    isBehind = false;
    collect().catch(() => (isBehind = true));
  }

  function connect() {
    const { signal } = (stream = new AbortController());
    function connectAgain() {
      if (!signal.aborted) reconnection = setTimeout(connect, RECONNECT_AFTER);
    }
    streamApi(notificationsApi.listen, {}, { signal, onProgress }).then(connectAgain, connectAgain);
  }

  function disconnect() {
    if (reconnection) clearTimeout(reconnection);
    stream?.abort();
    stream = undefined;
  }

  function adjust() {
    if (!focusManager.isFocused() || !onlineManager.isOnline()) disconnect();
    else if (!stream) connect();
  }

  adjust();
  const stops = [focusManager.subscribe(adjust), onlineManager.subscribe(adjust), disconnect];
  return () => stops.forEach(stop => stop());
}
