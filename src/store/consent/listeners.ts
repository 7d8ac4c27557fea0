import type { AppStartListening } from '../types';

export function addConsentListeners(_startListening: AppStartListening): void {}
