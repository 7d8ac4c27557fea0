export interface LocationProvider {
  stopUpdates(): Promise<void>;
}
