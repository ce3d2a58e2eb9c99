import { newId } from '../../lib/ids';
import { files } from '../../storage/files';
import { sessionFolder } from '../../storage/fileStore';
import { createSession, type NewSession } from '../../storage/sessions';
import type { Picture } from './picture';

/** The picture is stored first, so that a failure leaves neither an empty session nor a stray file. */
export async function startSession(session: NewSession, picture?: Picture): Promise<string> {
  if (!picture) return createSession(session);
  const id = newId();
  const backgroundImagePath = `${sessionFolder(id)}/problem.${picture.format}`;
  try {
    await files.copyFrom(picture.uri, backgroundImagePath);
    return await createSession({ ...session, id, backgroundImagePath });
  } catch (error) {
    await files.remove(sessionFolder(id));
    throw error;
  }
}
