export { attachImage, deleteImage, deleteUnattachedImages } from './attachments';
export { registerImageRoutes } from './routes';
export { eraseImages, exportImages, readOwnImages } from './userData';
