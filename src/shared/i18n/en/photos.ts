/** English text of a task's photos. */
export const photos = {
  title: 'Photos',
  add: 'Add photo',
  addHint: 'Show the fault or the fix',
  offline: 'Connect to add photos',
  limit: 'A task holds up to {{max}} photos',
  label: 'Photo {{number}} of {{total}}',
  sources: {
    subtitle: 'Everyone who can see this task can see its photos.',
    camera: 'Take photo',
    cameraHint: 'Needs camera access, which is used only while you take it',
    library: 'Choose from library',
    libraryHint: 'Platen sees only the photo you choose',
  },
  denied: {
    camera: {
      title: 'Camera access is off',
      message:
        'Allow the camera for Platen in your phone’s settings to take photos. You can still choose one from your library.',
    },
    library: {
      title: 'Photo access is off',
      message:
        'Allow photos for Platen in your phone’s settings to choose one from your library.',
    },
    openSettings: 'Open settings',
    dismiss: 'Not now',
  },
  cameraUnavailable: 'The camera is not available',
  cameraUnavailableHint: 'Choose a photo from your library instead.',
  pickFailed: 'Could not get that photo',
  upload: {
    title: 'Uploading photo',
    percent: '{{percent}}%',
    failed: 'Photo not uploaded',
    retry: 'Retry upload',
    discard: 'Discard',
    discardLabel: 'Discard this photo',
    discardTitle: 'Discard this photo?',
    discardMessage:
      'It is not added to the task. A photo taken in Platen has no other copy.',
    discardConfirm: 'Discard photo',
    discardCancel: 'Keep it',
    tooLarge: 'This photo is too large. Choose a smaller one.',
    notAnImage: 'This file cannot be read as a photo.',
  },
  viewer: {
    imageLabel: 'Photo by {{name}}',
    close: 'Close photo',
    previous: 'Previous photo',
    next: 'Next photo',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    loadFailed: 'Could not load this photo',
    offline: 'Connect to see this photo in full size.',
  },
} as const;
