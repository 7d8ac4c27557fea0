import type { AppStartListening } from '../types';

export function addPartnerLocationListeners(_startListening: AppStartListening): void {}
