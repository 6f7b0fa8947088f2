export { derive } from './derive';
export * from './placement/callables';
export { getServerTime } from './server-time';
export { sweep } from './sweep';
export * from './crashes';
export * from './hazards';
export * from './media';
export * from './push';
