import type { AppStartListening } from '../types';

export function addEncouragementsListeners(_startListening: AppStartListening): void {}
