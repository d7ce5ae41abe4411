import type { SignedIn, SignInAttempt } from '@shopbell/shared/api/accounts';
import type { ArgumentsOf, Endpoint } from '@shopbell/shared/api/endpoint';
import { callApi } from './http';
import { device } from './native/device';
import { keepSession } from './session';
import { readDeviceId } from './storage';

/** Opens a session on this device through any of the endpoints that grant one. */
export async function signInThrough<E extends Endpoint<string, SignInAttempt, SignedIn>>(
  endpoint: E,
  args: ArgumentsOf<E>,
): Promise<void> {
  const thisDevice = { deviceId: await readDeviceId(), deviceName: device.name() };
  await keepSession(await callApi(endpoint, { ...args, ...thisDevice }));
}
