/** The client signs out on `unauthorized`, and reconnects after any other code. */
export const CLOSE_CODES = {
  serverShutdown: 1001,
  tryAgainLater: 1013,
  malformedMessage: 4400,
  unauthorized: 4401,
  authenticationTimeout: 4408,
  tooManySockets: 4429,
} as const;
