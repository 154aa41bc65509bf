export interface PickedFile {
  readonly sizeBytes: number;
  /** Separate from picking, so that an oversized file is never loaded. Decodes UTF-8. */
  readonly readText: () => Promise<string>;
}

export interface FilePicker {
  /** Resolves to undefined when the user cancels. */
  readonly pickFile: () => Promise<PickedFile | undefined>;
}
