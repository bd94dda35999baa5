export function say(...lines: string[]) {
  process.stdout.write(`${lines.join('\n')}\n`);
}

function explain(error: unknown): string {
  if (!(error instanceof Error)) {
    return String(error);
  }
  if (error instanceof AggregateError) {
    return explain(error.errors[0]);
  }
  const { message, cause } = error;
  return cause ? `${message} (${explain(cause)})` : message;
}

export function complain(error: unknown) {
  process.stderr.write(`error: ${explain(error)}\n`);
}

/** How this person starts the program: in a checkout it is not on their PATH. */
export const commandPrefix = process.env.npm_command
  ? 'npx sensor-alert'
  : 'sensor-alert';
