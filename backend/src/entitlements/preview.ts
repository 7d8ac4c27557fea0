import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { AppContext } from '../AppContext.js';
import { changeEntitlements } from './changeEntitlements.js';
import { PREVIEW_DURATION_MS } from './entitlement.js';
import { savePreviewStart } from './queries.js';

/** Takes the time since the phone's preview started, because its clock may differ from the server's. */
export async function recordPreview(
  context: AppContext,
  userId: string,
  elapsedMs: number,
): Promise<void> {
  const startedAt = subMilliseconds(
    context.clock.getDate(),
    Math.min(elapsedMs, PREVIEW_DURATION_MS),
  );
  await changeEntitlements(context, [userId], (client) =>
    savePreviewStart(client, userId, startedAt),
  );
}
