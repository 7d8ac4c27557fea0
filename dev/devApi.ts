import { create } from 'axios';
import type { ApiResponse } from '../src/api/types';
import type { NotificationKind } from '../src/domain/notificationKinds';

type Session = ApiResponse<'POST /auth/verify'>;

interface PushMessage {
  title: string;
  body: string;
  data: { kind: NotificationKind };
}

/** The routes that only the backend's dev entry mounts. They stay reachable while "offline". */
export interface DevApi {
  createSession(email: string, displayName?: string): Promise<Session>;
  getClockOffsetMs(): Promise<number>;
  advanceClock(advanceMs: number): Promise<void>;
  drainPushMessages(token: string): Promise<PushMessage[]>;
}

export function createDevApi(apiUrl: string): DevApi {
  const http = create({ baseURL: `${apiUrl}/dev` });
  return {
    createSession: async (email, displayName) =>
      (await http.post<Session>('/sessions', { email, displayName })).data,
    getClockOffsetMs: async () => (await http.get<{ offsetMs: number }>('/clock')).data.offsetMs,
    advanceClock: (advanceMs) => http.post('/clock', { advanceMs }),
    drainPushMessages: async (token) =>
      (await http.get<PushMessage[]>('/push', { params: { token } })).data,
  };
}
