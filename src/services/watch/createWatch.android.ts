import type { Watch } from './Watch';

/** The watch app is for Apple Watch, which does not pair with Android phones. */
export function createWatch(): Watch {
  return { sendContent: () => {}, onMessage: () => () => {} };
}
