import { LOOPBACK, PORTS } from '@/dev/local';
import { PROJECT_ID } from '@/dev/project';

/** The Auth emulator sends no mail, and lists the links that it would have sent. */
export async function resetLinksFor(email: string): Promise<string[]> {
  const { oobCodes } = await (
    await fetch(`http://${LOOPBACK}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`)
  ).json();
  return oobCodes.filter((code) => code.email === email).map(({ oobLink }) => oobLink);
}
