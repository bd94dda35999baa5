import type { PushRegistration } from '@sensor-alert/contract';
import type { Send } from '../client';
import { ROUTES } from '../routes';

export const pushCalls = (send: Send) => ({
  register: (data: PushRegistration) =>
    send({ method: 'POST', url: ROUTES.pushDevices, data }),
  unregister: (token: string) =>
    send({ method: 'DELETE', url: ROUTES.pushDevice(token) }),
  test: () => send({ method: 'POST', url: ROUTES.pushTest }),
});
