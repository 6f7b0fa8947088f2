import firebaseJson from '@/firebase.json';

export const PROJECT_ID = 'demo-roofward';
export const REGION = 'us-central1';
export const APP_PORT = 8081;

/** An offset moves every port, so that several copies can run on one computer. */
export function portsAt(offset: number) {
  const { auth, firestore, functions, hub, logging, eventarc, tasks } = firebaseJson.emulators;
  return {
    app: APP_PORT + offset,
    auth: auth.port + offset,
    firestore: firestore.port + offset,
    websocket: firestore.websocketPort + offset,
    functions: functions.port + offset,
    hub: hub.port + offset,
    logging: logging.port + offset,
    eventarc: eventarc.port + offset,
    tasks: tasks.port + offset,
  };
}
