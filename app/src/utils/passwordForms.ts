import * as z from 'zod/mini';

/** A check for a form in which `confirmation` must repeat another field. */
export const repeats = <Field extends string>(field: Field) =>
  z.refine<Record<Field | 'confirmation', string>>(
    values => values[field] === values.confirmation,
    { error: 'The passwords do not match', path: ['confirmation'] },
  );
