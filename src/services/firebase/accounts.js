import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { inTime } from '../../utils/promises.js';
import { callFunction } from './connection.js';

const toAccount = (user) => user && { uid: user.uid, email: user.email };

export function createAccounts(firebase) {
  const auth = () => firebase().auth;
  const entered = async (request) => toAccount((await inTime(request)).user);

  return {
    watch: (listener) => onAuthStateChanged(auth(), (user) => listener(toAccount(user))),
    signIn: ({ email, password }) => entered(signInWithEmailAndPassword(auth(), email, password)),
    create: ({ email, password }) => entered(createUserWithEmailAndPassword(auth(), email, password)),
    signOut: () => signOut(auth()),
    /** Firebase signs out a user whose account turns out to be gone, which `watch` reports. */
    checkSession: () => inTime(auth().currentUser?.reload()).catch(() => {}),

    /** Answers the same whether or not the address has an account. */
    async sendReset(email) {
      try {
        await inTime(sendPasswordResetEmail(auth(), email));
      } catch (error) {
        if (error.code !== 'auth/user-not-found') throw error;
      }
    },

    async remove(password) {
      await inTime(auth().authStateReady());
      const user = auth().currentUser;
      await inTime(reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password)));
      await callFunction(firebase, 'deleteAccount');
    },
  };
}
