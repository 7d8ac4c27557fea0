import type { AppStartListening } from '../types';

export function addEntitlementListeners(_startListening: AppStartListening): void {}
