import type { AppStartListening } from '../types';

export function addOutboxListeners(_startListening: AppStartListening): void {}
