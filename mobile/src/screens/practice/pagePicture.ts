import { getSourcePage } from '../../api/practice';
import { files } from '../../storage/files';
import { sourceFolder } from '../../storage/fileStore';
import { withRemoteSource } from './uploads';

export interface PagePicture {
  uri: string;
  aspectRatio: number;
}

/** A PNG's width and height follow its signature and the name of its first chunk. */
const PNG_SIZE_OFFSET = 16;

/** A PDF's page as a picture. It is fetched once and then kept with the source, for use offline. */
export async function loadPagePicture(
  sourceId: string,
  page: number,
  signal?: AbortSignal,
): Promise<PagePicture> {
  const path = `${sourceFolder(sourceId)}/page-${page}.png`;
  if (!(await files.exists(path))) {
    const { image } = await withRemoteSource(
      sourceId,
      (remoteId) => getSourcePage(remoteId, page, signal),
      signal,
    );
    await files.write(
      path,
      Uint8Array.from(atob(image), (character) => character.charCodeAt(0)),
    );
  }
  const { buffer, byteOffset } = await files.read(path);
  const size = new DataView(buffer, byteOffset + PNG_SIZE_OFFSET);
  return { uri: await files.uriOf(path), aspectRatio: size.getUint32(0) / size.getUint32(4) };
}
