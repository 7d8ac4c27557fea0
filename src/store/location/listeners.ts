import type { AppStartListening } from '../types';

export function addLocationListeners(_startListening: AppStartListening): void {}
