import { idField } from '@sensor-alert/contract';
import type { FastifySchemaCompiler } from 'fastify';
import * as z from 'zod/mini';
// By their own paths, or the bundle gets every language.
import { toDotPath } from 'zod/v4/core';
import en from 'zod/v4/locales/en.js';
import { Refusal } from '../refusal';

z.config(en());

/** Refuses bad input with a message that names the field. */
export function checked<Schema extends z.ZodMiniType>(
  schema: Schema,
  input: unknown,
  part: string,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = toDotPath(issue?.path ?? []) || part;
  throw new Refusal('INVALID_INPUT', `${field}: ${issue?.message}`);
}

export const validatorFor: FastifySchemaCompiler<z.ZodMiniType> =
  ({ schema, httpPart = 'body' }) =>
  (input: unknown) => {
    try {
      return { value: checked(schema, input, httpPart) };
    } catch (error) {
      return { error: error as Refusal };
    }
  };

export const idParams = z.object({ id: idField });

export const NO_CONTENT = { 204: z.undefined() };
