import type { WatchContent } from '../../domain/companionContent';
import type { Unsubscribe } from '../Unsubscribe';

export interface WatchReply {
  isApplied: boolean;
  content: WatchContent;
}

export type WatchMessageHandler = (message: Record<string, unknown>) => Promise<WatchReply>;

export interface Watch {
  /** Replaces any content that the system has not delivered yet. */
  sendContent(content: WatchContent): void;
  /** Messages that arrived before the call, such as one that launched the app, are delivered too. */
  onMessage(handler: WatchMessageHandler): Unsubscribe;
}
