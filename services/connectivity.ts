import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState } from 'react-native';
import { healthApi } from '@shopbell/shared/api/health';
import { SECOND } from '@shopbell/shared/durations';
import { serverUrl } from '../config';

const PROBE_INTERVAL = 3 * SECOND;

let nextProbe: ReturnType<typeof setTimeout> | undefined;

/** Offline means that our server cannot be reached, whatever the phone says of its network. */
export function noteUnreachable(): void {
  onlineManager.setOnline(false);
  if (nextProbe) clearTimeout(nextProbe);
  nextProbe = setTimeout(probe, PROBE_INTERVAL);
}

function probe(): void {
  if (onlineManager.isOnline()) return;
  axios
    .get(serverUrl + healthApi.check.path, { timeout: 10 * SECOND })
    .then(() => onlineManager.setOnline(true), noteUnreachable);
}

export function watchConnectivity(): void {
  // NetInfo would otherwise test the connection against a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(() =>
    NetInfo.addEventListener(({ isConnected }) =>
      isConnected === false ? noteUnreachable() : probe(),
    ),
  );
  AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'));
}
