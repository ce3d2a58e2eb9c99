import { files } from '../storage/files';

export async function formWithFile(path: string, name: string): Promise<FormData> {
  const form = new FormData();
  form.append('file', new Blob([(await files.read(path)) as Uint8Array<ArrayBuffer>]), name);
  return form;
}
