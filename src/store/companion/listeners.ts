import type { AppStartListening } from '../types';

export function addCompanionListeners(_startListening: AppStartListening): void {}
