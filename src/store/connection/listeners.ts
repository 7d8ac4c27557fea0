import type { AppStartListening } from '../types';

export function addConnectionListeners(_startListening: AppStartListening): void {}
