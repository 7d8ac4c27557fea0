import type { AppStartListening } from '../types';

export function addPartnerListeners(_startListening: AppStartListening): void {}
