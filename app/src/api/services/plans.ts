import type { FloorPlan, PlanCreate, PlanSave } from '@sensor-alert/contract';
import type { Send } from '../client';
import { ROUTES } from '../routes';

export const planCalls = (send: Send) => ({
  list: () => send<FloorPlan[]>({ url: ROUTES.plans }),
  create: (data: PlanCreate) =>
    send<FloorPlan>({ method: 'POST', url: ROUTES.plans, data }),
  save: (id: string, data: PlanSave) =>
    send<FloorPlan>({ method: 'PUT', url: ROUTES.plan(id), data }),
  remove: (id: string) => send({ method: 'DELETE', url: ROUTES.plan(id) }),
});
