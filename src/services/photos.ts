/** A downscaled JPEG in the app's own storage, where it survives a restart until removed. */
export interface Photo {
  fileName: string;
  width: number;
  height: number;
}

export interface PhotoFiles {
  /** Resolved on each use, because iOS moves the app's directory when the app is updated. */
  getUri(fileName: string): string;
  readBytes(fileName: string): Promise<ArrayBuffer>;
  remove(fileName: string): Promise<void>;
}

export interface PhotoPicker {
  /** Resolves with null when the member cancels. */
  pickPhoto(options: { isSquare: boolean }): Promise<Photo | null>;
}
