import type { Photo, PhotoFiles, PhotoPicker } from '@/services/photos';
import { defineDeviceState } from './deviceState';

// Small enough that a dozen queued photos fit in the tab's 5 MB of sessionStorage.
const MAX_EDGE_PIXELS = 1280;
const JPEG_QUALITY = 0.8;

const dataUrlsState = defineDeviceState<Record<string, string | undefined>>('photoFiles', {});

function saveDataUrl(fileName: string, dataUrl: string | undefined): void {
  dataUrlsState.set({ ...dataUrlsState.get(), [fileName]: dataUrl });
}

function getUri(fileName: string): string {
  return dataUrlsState.get()[fileName] ?? '';
}

export const devPhotoFiles: PhotoFiles = {
  getUri,
  async readBytes(fileName) {
    const uri = getUri(fileName);
    if (!uri) throw new Error(`Photo file "${fileName}" does not exist`);
    return (await fetch(uri)).arrayBuffer();
  },
  remove: async (fileName) => saveDataUrl(fileName, undefined),
};

function chooseImageFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Crops `image` around its centre if `isSquare`, and scales it down. */
function drawResizedImage(image: ImageBitmap, isSquare: boolean): HTMLCanvasElement {
  const shortEdge = Math.min(image.width, image.height);
  const crop = isSquare ? { width: shortEdge, height: shortEdge } : image;
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(crop.width, crop.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(crop.width * scale);
  canvas.height = Math.ceil(crop.height * scale);
  const context = canvas.getContext('2d');
  context?.scale(scale, scale);
  context?.drawImage(image, (crop.width - image.width) / 2, (crop.height - image.height) / 2);
  return canvas;
}

export const devPhotoPicker: PhotoPicker = {
  async pickPhoto({ isSquare }): Promise<Photo | null> {
    const file = await chooseImageFile();
    if (!file) return null;
    const canvas = drawResizedImage(await createImageBitmap(file), isSquare);
    const fileName = `${crypto.randomUUID()}.jpg`;
    saveDataUrl(fileName, canvas.toDataURL('image/jpeg', JPEG_QUALITY));
    return { fileName, width: canvas.width, height: canvas.height };
  },
};
