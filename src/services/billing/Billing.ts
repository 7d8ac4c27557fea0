export interface Billing {
  restore(): Promise<unknown>;
}
