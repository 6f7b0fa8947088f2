/** The time that the server decides by. It never comes from a caller. */
export const serverNow = (): Date => new Date();
