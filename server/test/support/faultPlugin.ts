import { setTimeout as sleep } from 'node:timers/promises';

const PROBLEMS = {
  401: { code: 'UNAUTHORIZED', message: 'Your session has ended' },
  409: { code: 'TAG_TAKEN', message: 'Conflict' },
  500: { code: 'INTERNAL', message: 'The server could not do that' },
  503: { code: 'UNAVAILABLE', message: 'Try again' },
};

/** Lets a test make the real server answer late or with an error. */
export function addFaults(listener) {
  let faults = [];
  const afterHandler = new WeakMap();

  listener.addHook('onRequest', async (request, reply) => {
    const fault = faults.find(
      ({ method = request.method, path, times }) =>
        times > 0 &&
        method.toUpperCase() === request.method &&
        request.url.startsWith(path) &&
        !request.url.startsWith('/__test'),
    );
    if (!fault) {
      return;
    }
    fault.times--;
    if (fault.applied) {
      afterHandler.set(request, fault);
      return;
    }
    await sleep(fault.latencyMs ?? 0);
    if (fault.status) {
      return reply.code(fault.status).send(PROBLEMS[fault.status]);
    }
  });

  listener.addHook('onSend', (request, reply, payload, done) => {
    const fault = afterHandler.get(request);
    if (!fault) {
      return done(null, payload);
    }
    setTimeout(() => {
      if (fault.status) {
        reply.code(fault.status).type('application/json');
      }
      done(
        null,
        fault.status ? JSON.stringify(PROBLEMS[fault.status]) : payload,
      );
    }, fault.latencyMs ?? 0);
  });

  listener.post('/__test/faults', async ({ body }) => {
    faults.push({ times: Infinity, ...body });
    return {};
  });
  listener.delete('/__test/faults', async () => {
    faults = [];
    return {};
  });
}
