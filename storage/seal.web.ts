// A browser has no keychain to keep a key in. The web build is for development.
export const seal = async (bytes: Uint8Array) => bytes;
export const unseal = seal;
