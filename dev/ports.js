export const PROJECT_ID = 'demo-onefarer';
export const HOST = '127.0.0.1';

export const DEV_PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  firestoreSocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};
