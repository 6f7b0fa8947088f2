import { subscribe } from 'node:diagnostics_channel';
import type { ServerResponse } from 'node:http';

export * from '@/functions/src';
export { bareWrite } from './bare-write';
export { rollCall } from './roll-call';

// With all functions in one process, the emulator names the next one in a message of its own. A request on a
// kept-alive connection can overtake that message and reach the wrong function; one on a new connection cannot.
subscribe('http.server.request.start', (message) => {
  (message as { response: ServerResponse }).response.setHeader('Connection', 'close');
});
