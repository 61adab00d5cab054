export { attachImage, deleteImage, deleteUnattachedImages } from './attachments';
export { deleteOwnProfilePhoto, deleteProfilePhoto, selectProfilePhotos } from './profilePhotos';
export { registerImageRoutes } from './routes';
export { eraseImages, exportImages, readOwnImages } from './userData';
