import type { FileSharing, TextFile } from '../../src/services/fileSharing/FileSharing';

export interface FakeFileSharing extends FileSharing {
  sharedFiles: TextFile[];
}

export function createFakeFileSharing(): FakeFileSharing {
  const sharedFiles: TextFile[] = [];
  return {
    sharedFiles,
    async shareFile(file) {
      sharedFiles.push(file);
    },
    deleteFiles() {
      sharedFiles.length = 0;
    },
  };
}
