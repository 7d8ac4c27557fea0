import type { AppStartListening } from '../types';

export function addStepsListeners(_startListening: AppStartListening): void {}
