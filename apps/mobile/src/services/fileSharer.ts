export interface SharedFile {
  /** With its extension, and without path separators. */
  readonly fileName: string;
  readonly mimeType: string;
  readonly data: string;
  readonly encoding: 'utf8' | 'base64';
}

export interface FileSharer {
  /** Opens the system share sheet. Also resolves when the user dismisses the sheet. */
  readonly shareFile: (file: SharedFile) => Promise<void>;
}
