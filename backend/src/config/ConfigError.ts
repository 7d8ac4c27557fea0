/** An error in the environment that the operator or developer must fix. */
export class ConfigError extends Error {}

export function throwConnectionError(error: NodeJS.ErrnoException): never {
  // A failure on several addresses is an AggregateError with an empty message.
  const reason = error.message || error.code;
  throw new ConfigError(`Cannot connect to PostgreSQL at DATABASE_URL: ${reason}`);
}

/** Prints a `ConfigError` without a stack trace and exits. Rethrows any other error. */
export function exitOnConfigError(error: unknown): never {
  if (error instanceof ConfigError) {
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
  throw error;
}
