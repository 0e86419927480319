export const scanner = {
  inputLabel: 'Scanner input',
  camera: {
    title: 'Camera scanner',
    instruction: 'Point at a barcode',
    torchOn: 'Torch on',
    torchOff: 'Torch off',
    blocked: 'Camera blocked – use hardware scanner or enable in settings',
    openSettings: 'Open settings',
    failed: 'The camera did not start. Close other apps that use it, or use a hardware scanner.',
  },
};
