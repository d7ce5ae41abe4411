import { get } from './endpoint';

export const healthApi = {
  check: get('/health').returns<{ status: 'ok' }>(),
};
