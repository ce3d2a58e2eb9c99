import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
// The package finds its native module on first use, so the rest of the app runs where that is missing.
import { BEST_SPEED, listContents, unzip, zip } from 'react-native-zip-archive';
import type { Archives } from './archiveTypes';

const scratch = (): Directory => new Directory(Paths.cache, 'backup');

/** The zip library takes paths, and does not undo a URI's escapes. */
const pathOf = ({ uri }: { uri: string }): string => decodeURIComponent(uri.replace(/^file:\/\//, ''));

function clearScratch(): void {
  if (scratch().exists) scratch().delete();
}

export const archives: Archives = {
  clearScratch,
  create() {
    clearScratch();
    const folder = new Directory(scratch(), 'contents');
    return {
      async add(path, bytes) {
        const file = new File(folder, path);
        file.parentDirectory.create({ intermediates: true, idempotent: true });
        file.write(bytes);
      },
      async share(filename) {
        // The zip itself stays, since the app that receives it may read it after the sheet has closed.
        const target = new File(scratch(), filename);
        await zip(pathOf(folder), pathOf(target), BEST_SPEED).finally(() => folder.delete());
        await shareAsync(target.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
      },
    };
  },
  async open(uri) {
    clearScratch();
    const source = pathOf({ uri });
    return {
      entries: (await listContents(source)).filter(({ isDirectory }) => !isDirectory),
      async unpack(paths) {
        const folder = new Directory(scratch(), 'restored');
        folder.create({ intermediates: true, idempotent: true });
        await unzip(source, pathOf(folder), { entries: paths });
        return (path) => new File(folder, path).bytes();
      },
    };
  },
};
