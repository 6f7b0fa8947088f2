// A hidden page goes on sending by itself.
export { noop as sendInBackground } from 'es-toolkit';
