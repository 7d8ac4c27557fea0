import type { AppStartListening } from '../types';

export function addRoutesListeners(_startListening: AppStartListening): void {}
