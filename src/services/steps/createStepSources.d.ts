// Metro resolves this module to the .ios or .android file.
export { createStepSources } from './createStepSources.ios';
