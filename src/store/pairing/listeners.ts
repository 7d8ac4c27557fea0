import type { AppStartListening } from '../types';

export function addPairingListeners(_startListening: AppStartListening): void {}
