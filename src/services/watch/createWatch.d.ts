// Metro resolves this module to the .ios or .android file.
export { createWatch } from './createWatch.ios';
