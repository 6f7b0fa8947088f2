import { once } from 'es-toolkit';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, sendPasswordResetEmail } from 'firebase/auth';
import type { Settings } from '@/admin/settings';

// The Admin SDK can only make a reset link. Asked through the client SDK, Firebase also mails it.
const clientAuth = once(({ firebase }: Settings) => {
  const auth = initializeAuth(initializeApp(firebase, 'invitations'));
  const emulator = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  if (emulator) connectAuthEmulator(auth, `http://${emulator}`, { disableWarnings: true });
  return auth;
});

export const mailPasswordLink = (settings: Settings, email: string) =>
  sendPasswordResetEmail(clientAuth(settings), email);
