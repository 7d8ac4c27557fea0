export const COMMAND_TYPES = ['refresh', 'startStride', 'endStride', 'revokeLocation'] as const;

/** Allows for a cold launch of the app in the background. A watch takes its time from the phone. */
export const MAX_COMMAND_AGE_MS = 30_000;

export interface WatchCommand {
  commandId: string;
  type: (typeof COMMAND_TYPES)[number];
  sentAt: number;
  /** The stride that the watch was showing when it sent the command. */
  strideId: string | null;
}

/** Returns null for a message that is not a command of this app version. */
export function parseWatchCommand(message: Record<string, unknown>): WatchCommand | null {
  const { commandId, sentAt, strideId } = message;
  const type = COMMAND_TYPES.find((commandType) => commandType === message.type);
  if (!type || typeof commandId !== 'string' || typeof sentAt !== 'number') return null;
  return { commandId, type, sentAt, strideId: typeof strideId === 'string' ? strideId : null };
}

export function isCommandLate({ sentAt }: WatchCommand, time: number): boolean {
  return Math.abs(time - sentAt) > MAX_COMMAND_AGE_MS;
}
