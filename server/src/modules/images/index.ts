export { attachImage, deleteImage, deleteUnattachedImages } from './attachments';
export { deleteOwnProfilePhoto, deleteProfilePhoto, listProfilePhotos } from './profilePhotos';
export { registerImageRoutes } from './routes';
export { eraseImages, exportImages, readOwnImages } from './userData';
