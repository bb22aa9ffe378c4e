import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { withTimeout } from '../../utils/promises.js';
import { callFunction } from './connection.js';

const toAccount = (user) => user && { uid: user.uid, email: user.email };

export function createAccounts(firebase) {
  const auth = () => firebase().auth;
  const entered = async (request) => toAccount((await withTimeout(request)).user);

  return {
    watch: (listener) => onAuthStateChanged(auth(), (user) => listener(toAccount(user))),
    signIn: ({ email, password }) => entered(signInWithEmailAndPassword(auth(), email, password)),
    create: ({ email, password }) => entered(createUserWithEmailAndPassword(auth(), email, password)),
    signOut: () => signOut(auth()),

    /** Answers the same whether or not the address has an account. */
    async sendReset(email) {
      try {
        await withTimeout(sendPasswordResetEmail(auth(), email));
      } catch (error) {
        if (error.code !== 'auth/user-not-found') throw error;
      }
    },

    async remove(password) {
      await withTimeout(auth().authStateReady());
      const user = auth().currentUser;
      await withTimeout(
        reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password)),
      );
      await callFunction(firebase, 'deleteAccount');
    },
  };
}
