import type { AppStartListening } from '../types';

export function addStrideListeners(_startListening: AppStartListening): void {}
