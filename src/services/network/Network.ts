import type { Unsubscribe } from '../Unsubscribe';

export interface Network {
  isConnected(): Promise<boolean>;
  /** Android also calls `listener` on each change of signal strength or bandwidth. */
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}
