import type { AppStartListening } from '../types';

export function addSessionListeners(_startListening: AppStartListening): void {}
