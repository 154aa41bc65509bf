import { Directory, File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import type { FileSharer } from '../services/fileSharer';

export const nativeFileSharer: FileSharer = {
  shareFile: async ({ fileName, mimeType, data, encoding }) => {
    // react-native-share's Android file provider serves only the cache directory. The file is left
    // for the OS to delete, because the receiving app may read it after the sheet has closed.
    const directory = new Directory(Paths.cache, 'shared');
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.create({ overwrite: true });
    file.write(data, { encoding });
    await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
  },
};
