export const BACKEND_PORT = 4000;
export const BUNDLER_PORT = 8081;

/** The couple that the backend's dev entry seeds, as `<id>@example.com`. */
export const DEMO_PHONE_IDS = ['maya', 'jonah'];
