export interface TextFile {
  /** The file name without its extension. */
  baseName: string;
  format: 'csv' | 'gpx';
  content: string;
}

export interface FileSharing {
  /** Opens the system share sheet for `file`. */
  shareFile(file: TextFile): Promise<void>;
  /** Deletes the temporary copy of the last shared file. */
  deleteFiles(): void;
}
