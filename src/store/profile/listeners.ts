import type { AppStartListening } from '../types';

export function addProfileListeners(_startListening: AppStartListening): void {}
