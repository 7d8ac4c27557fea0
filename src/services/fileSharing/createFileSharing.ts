import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import type { FileSharing, TextFile } from './FileSharing';

const SHARING_OPTIONS: Record<TextFile['format'], SharingOptions> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  gpx: { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' },
};

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function deleteFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

export function createFileSharing(): FileSharing {
  return {
    // On Android the receiving app may read the file after shareAsync resolves, so the file is
    // deleted by the next export or by deleteFiles.
    async shareFile({ baseName, format, content }) {
      deleteFiles();
      const file = new File(getExportDirectory(), `${baseName}.${format}`);
      file.create({ intermediates: true });
      file.write(content);
      await shareAsync(file.uri, SHARING_OPTIONS[format]);
    },
    deleteFiles,
  };
}
