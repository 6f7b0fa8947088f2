import which from 'which';

// Version 15 needs Java 21 for its emulators.
const PINNED_CLI = ['npx', '--yes', 'firebase-tools@14.27.0'];

/** The Firebase command on PATH, if there is one. */
export const firebaseCli = async () => ((await which('firebase', { nothrow: true })) ? ['firebase'] : PINNED_CLI);
