import { HttpsError } from 'firebase-functions/https';

export function requireCaller(request) {
  if (!request.auth) throw new HttpsError('unauthenticated', 'Sign in first.');
  return request.auth;
}
