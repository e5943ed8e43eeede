/** A task's photos: the section of Task Detail, and its pending uploads. */
export { TaskPhotos } from './components/TaskPhotos';
export { resetPhotoStore, usePhotoUploads } from './store/photoStore';
