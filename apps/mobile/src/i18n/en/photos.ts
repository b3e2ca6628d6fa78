import type { photos as vi } from '../vi/photos';

export const photos: typeof vi = {
  title: 'Send a photo',
  captureMeal: 'Photograph a meal',
  remaining_one: '{{count}} left today',
  remaining_other: '{{count}} left today',
  kindLabel: 'Type of photo',
  kinds: { receipt: 'Receipt', meal: 'Meal' },
  sources: { camera: 'Take a photo', library: 'Choose from library' },
  cameraTitle: 'Can’t open the camera',
  cameraDenied:
    'Xóm Nhỏ needs camera access to read receipts and meals. A photo you already have works too.',
  cameraUnavailable: 'This device’s camera isn’t available. Choose a photo you already have.',
  openSettings: 'Open phone settings',
  pickFailed: 'That photo couldn’t be opened. Please try another one.',
  uploading: 'Sending… {{percent}}%',
  analyzing: { receipt: 'Ủn is reading the receipt…', meal: 'Bơ is looking at the dish…' },
  discard: 'Discard',
  retake: 'Retake',
  pickDish: 'Pick the dish by name',
  mealSaved: 'Bơ logged the meal',
  view: 'View photo',
  viewerTitle: 'Your photo',
  reload: 'Reload photo',
  receipt: {
    title: 'Receipt',
    uncertainTotal: 'Ủn isn’t sure of this total. Check the photo, and tap the amount to fix it.',
    showAll: 'Show all {{itemCount}} items',
    showFewer: 'Show fewer',
  },
};
