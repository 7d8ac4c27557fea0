import type { AppStartListening } from '../types';

export function addNotificationsListeners(_startListening: AppStartListening): void {}
