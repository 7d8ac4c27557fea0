import type { AppStartListening } from '../types';

export function addStepHistoryListeners(_startListening: AppStartListening): void {}
