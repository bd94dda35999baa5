export const errorCodeOf = (error: unknown) =>
  error instanceof Error && 'code' in error ? String(error.code) : '';

export const isDeadlock = (error: unknown) => errorCodeOf(error) === '40P01';

/** The database works, but refused one of the rows. */
export const isRefusedRow = (error: unknown) =>
  /^(SQLITE_CONSTRAINT|2[23])/.test(errorCodeOf(error));
