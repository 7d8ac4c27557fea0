import type { AppStartListening } from '../types';

export function addBillingListeners(_startListening: AppStartListening): void {}
