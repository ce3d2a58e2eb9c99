import { files } from '../storage/files';

/** React Native streams a form's file from disk when it is given as an address. */
export async function formWithFile(path: string, name: string): Promise<FormData> {
  const form = new FormData();
  const part = { uri: await files.uriOf(path), name, type: 'application/octet-stream' };
  form.append('file', part as unknown as Blob);
  return form;
}
