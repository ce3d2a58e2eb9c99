import { newId } from '../../lib/ids';
import { files } from '../../storage/files';
import { sessionFolder } from '../../storage/fileStore';
import {
  createSession,
  deleteSession,
  updateSession,
  type NewSession,
  type SessionChanges,
} from '../../storage/sessions';
import { sessionsChanged } from './queries';

/** The picture is stored first, so that a failure leaves neither an empty session nor a stray file. */
export async function startSession(
  session: NewSession,
  picture?: { uri: string; format: string },
): Promise<string> {
  const id = newId();
  const backgroundImagePath = picture && `${sessionFolder(id)}/problem.${picture.format}`;
  try {
    if (picture && backgroundImagePath) await files.copyFrom(picture.uri, backgroundImagePath);
    await createSession({ ...session, id, backgroundImagePath });
  } catch (error) {
    await files.remove(sessionFolder(id));
    throw error;
  }
  void sessionsChanged();
  return id;
}

export async function editSession(id: string, changes: SessionChanges): Promise<void> {
  await updateSession(id, changes);
  await sessionsChanged();
}

export function discardSession(id: string): Promise<void> {
  return deleteSession(id).finally(() => void sessionsChanged());
}
