/** An error that the app can tell apart by `code`, as it does Firebase's. */
export const failure = (code, cause) => Object.assign(new Error(code), { code, cause });

const WRONG_LOGIN = 'That email and password don’t match.';

const MESSAGES = {
  offline: 'You’re offline. Connect once, and this stays on your phone.',
  'storage/write': 'This phone couldn’t store that. Free some space and try again.',
  'storage/read': 'This phone’s storage couldn’t be read. Nothing was changed.',
  'catalogue/empty': 'Nothing is published here yet. Try again later.',
  'money/too-large': 'At that rate an amount is too large. Is it the right way round?',
  'trip/changed': 'This trip has just been changed on another phone. Go back to see how.',
  'photo/denied': 'Onefarer may not use the camera. You can allow it in your phone’s settings.',
  'photo/unreadable': 'That photo couldn’t be read. Try another.',
  'auth/invalid-credential': WRONG_LOGIN,
  'auth/wrong-password': WRONG_LOGIN,
  'auth/user-not-found': WRONG_LOGIN,
  'auth/invalid-email': 'That doesn’t look like an email address.',
  'auth/email-already-in-use': 'That email already has an account. Sign in instead.',
  'auth/weak-password': 'Choose a longer password.',
  'auth/password-does-not-meet-requirements': 'Choose a longer, more varied password.',
  'auth/too-many-requests': 'Too many tries. Wait a few minutes, or reset your password.',
  'auth/user-disabled': 'This account has been disabled.',
};

export const UNREACHABLE = 'Onefarer can’t be reached. Check your connection and try again.';

export const describeFailure = (error, otherwise = UNREACHABLE) => MESSAGES[error.code] ?? otherwise;
