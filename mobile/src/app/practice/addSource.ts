import { LIMITS, sourceKindOf } from '@whiteboard/contract';
import { getDocumentAsync } from 'expo-document-picker';
import { hasConsent } from '../../storage/consent';
import { keepSource } from '../../storage/sources';
import { discardTemporary } from '../../storage/temporaryFiles';
import { requestConsent } from '../consent/consent';
import type { Uploads } from './uploads';

export type PickFault = 'wrongType' | 'tooLarge' | 'empty' | 'notCopied';

/** Android calls a Markdown file `application/octet-stream`, and browsers go by the extension. */
const PICKER_TYPES = ['application/pdf', 'text/*', 'application/octet-stream', '.md', '.markdown'];
/** iOS closes a picker together with the consent sheet that it was opened over. */
const SHEET_CLOSING_MS = 300;

/** Lets the student choose a file, checks it on the device, and starts its upload. Resolves to what was wrong with it. */
export async function addSource(uploads: Uploads): Promise<PickFault | undefined> {
  if (!hasConsent()) {
    if (!(await requestConsent())) return undefined;
    await new Promise((resolve) => setTimeout(resolve, SHEET_CLOSING_MS));
  }
  const asset = (await getDocumentAsync({ type: PICKER_TYPES, base64: false })).assets?.[0];
  if (!asset) return undefined;
  const { uri, name: filename, size } = asset;
  try {
    const kind = sourceKindOf(filename);
    if (!kind) return 'wrongType';
    if (size === 0) return 'empty';
    if (size !== undefined && size > LIMITS.sourceBytes) return 'tooLarge';
    uploads.start(await keepSource({ uri, filename, kind, sizeBytes: size ?? 0 }));
    return undefined;
  } catch {
    return 'notCopied';
  } finally {
    discardTemporary(uri);
  }
}
