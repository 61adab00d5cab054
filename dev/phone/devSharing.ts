import { setStringAsync } from 'expo-clipboard';
import { captureRef } from 'react-native-view-shot';
import type { SharedFile, Sharing } from '@/services/sharing';
import { defineDeviceState } from './deviceState';

/** The text most recently handed to the share sheet. */
export const sharedTextState = defineDeviceState<string | null>('sharedText', null);

function toBlob({ content, encoding, mimeType }: SharedFile): Blob {
  const part =
    encoding === 'base64' ? Uint8Array.from(atob(content), (byte) => byte.charCodeAt(0)) : content;
  return new Blob([part], { type: mimeType });
}

function saveBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Copies text to the clipboard and downloads files. */
export const devSharing: Sharing = {
  async shareText(text) {
    sharedTextState.set(text);
    await setStringAsync(text);
  },
  async shareFile(file) {
    saveBlob(toBlob(file), file.fileName);
  },
  async sharePicture(view, fileName) {
    const content = await captureRef(view, { format: 'png', result: 'base64' });
    await devSharing.shareFile({ fileName, mimeType: 'image/png', content, encoding: 'base64' });
  },
  async shareDownload({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
    saveBlob(await response.blob(), fileName);
  },
};
