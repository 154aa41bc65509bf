import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from '../services/filePicker';

export const nativeFilePicker: FilePicker = {
  pickFile: async () => {
    // Any type is allowed: mail and chat apps often save an attachment as application/octet-stream.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (asset === undefined) return undefined;

    const file = new File(asset.uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },
};
