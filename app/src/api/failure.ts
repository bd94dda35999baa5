import { problemSchema, type Problem } from '@sensor-alert/contract';
import { isAxiosError } from 'axios';

const NO_CONNECTION = 'No connection';
export const NEEDS_CONNECTION = 'Needs connection';

/** A request that did not succeed. Its message is fit to show. */
export class RequestFailure extends Error {
  constructor(
    message: string,
    /** null when no answer came. */
    readonly status: number | null = null,
    readonly problem: Problem | null = null,
  ) {
    super(message);
  }
}

export function toFailure(error: unknown): RequestFailure {
  if (error instanceof RequestFailure) {
    return error;
  }
  if (!isAxiosError(error)) {
    return new RequestFailure('Something went wrong. Try again.');
  }
  if (!error.response) {
    return new RequestFailure(NO_CONNECTION);
  }
  const { status, data } = error.response;
  const problem = problemSchema.safeParse(data).data ?? null;
  return new RequestFailure(
    problem?.message ?? `The server answered with error ${status}`,
    status,
    problem,
  );
}

const WORTH_RETRYING = [401, 408, 429];

/** True if sending the same request again cannot help. */
export const isRefusal = ({ status }: RequestFailure) =>
  status !== null && status < 500 && !WORTH_RETRYING.includes(status);
