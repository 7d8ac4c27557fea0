// Metro resolves this module to the .ios or .android file.
export { createWidgets } from './createWidgets.android';
