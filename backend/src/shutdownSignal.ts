/** Resolves on the first SIGINT or SIGTERM. Later signals do not interrupt the shutdown. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
