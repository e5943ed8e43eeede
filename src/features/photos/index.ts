export { TaskPhotos } from './components/TaskPhotos';
export { resetPhotoStore, usePhotoUploads } from './store/photoStore';
