import type { Tag, TagClaim, TagLookup } from '@sensor-alert/contract';
import type { Send } from '../client';
import { ROUTES } from '../routes';

export const tagCalls = (send: Send) => ({
  list: () => send<Tag[]>({ url: ROUTES.tags }),
  lookUp: (id: string) => send<TagLookup>({ url: ROUTES.lookup(id) }),
  claim: (data: TagClaim) =>
    send<Tag>({ method: 'POST', url: ROUTES.claim, data }),
  rename: (id: string, name: string) =>
    send<Tag>({ method: 'PATCH', url: ROUTES.tag(id), data: { name } }),
  remove: (id: string) => send({ method: 'DELETE', url: ROUTES.tag(id) }),
});
