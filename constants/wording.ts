/** Messages that more than one screen or service shows. */
export const WORDING = {
  connectToContinue: 'Connect to continue',
  connectToSignIn: 'Connect to sign in',
  storageFull: 'This phone could not save that. Its storage may be full: free some space and try again.',
  unexpected: 'Something went wrong. Try again.',
} as const;
