/** English text of the scanner feature. */
export const scanner = {
  title: 'Scan label',
  close: 'Close scanner',
  hint: 'Point the camera at the QR code or barcode on the printer’s label',
  torch: 'Flashlight',
  explanation: {
    title: 'Scan with your camera',
    message:
      'Platen uses the camera to read the serial on a printer’s label. No picture is saved.',
    action: 'Continue',
  },
  denied: {
    title: 'Camera access is needed',
    message:
      'Allow access to scan a label, or close the scanner and type the serial.',
    action: 'Allow camera',
  },
  blocked: {
    title: 'Camera access is off',
    message:
      'Turn on Camera for Platen in your phone’s settings, then come back to scan.',
    action: 'Open settings',
  },
  failed: {
    title: 'The camera is not available',
    message:
      'Another app may be using it. Try again, or close the scanner and type the serial.',
    action: 'Retry',
  },
} as const;
