export interface PickedFile {
  uri: string;
  fileName: string;
  sizeBytes: number;
}

/** Each picker resolves with an empty result if the member cancels. */
export interface Pickers {
  /** Returns upright JPEG or PNG files without metadata. */
  pickImages(selectionLimit: number): Promise<PickedFile[]>;
  pickDocuments(): Promise<PickedFile[]>;
  pickVideo(): Promise<string | null>;
}
