import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface SharedDownload extends Pick<SharedFile, 'fileName' | 'mimeType'> {
  url: string;
  headers: Record<string, string>;
}

/** The system's share sheet. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Shares what a mounted view shows, as a PNG. */
  sharePicture(view: RefObject<View | null>, fileName: string): Promise<void>;
  /** Downloads straight to a file, so its size is not limited by the app's memory. */
  shareDownload(download: SharedDownload): Promise<void>;
}
