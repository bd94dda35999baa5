import {
  LIMITS,
  PROBLEM_STATUS,
  SECOND_MS,
  type Problem,
} from '@sensor-alert/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Log } from '../log';
import { Refusal } from '../refusal';

function refusalFor(error: FastifyError | Refusal) {
  if (error instanceof Refusal) {
    return error;
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const limit = `${LIMITS.requestBytes / 1024} KiB`;
    return new Refusal('TOO_LARGE', `A request can hold up to ${limit}`);
  }
  return statusCode < 500 ? new Refusal('INVALID_INPUT', error.message) : null;
}

export const answerProblem =
  (log: Log) =>
  (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    let refusal = refusalFor(error);
    if (!refusal) {
      log.error(
        { err: error, route: request.routeOptions.url },
        'Request failed',
      );
      refusal = new Refusal('INTERNAL', 'The server could not do that');
    }
    const { code, message, details } = refusal;
    if (details.retryAfterMs) {
      reply.header('retry-after', Math.ceil(details.retryAfterMs / SECOND_MS));
    }
    const problem: Problem = { code, message, plan: details.plan };
    reply.code(PROBLEM_STATUS[code]).send(problem);
  };
