import type { Unsubscribe } from '../Unsubscribe';

export interface Network {
  isConnected(): Promise<boolean>;
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}
