/** Keeps the small print of a till receipt legible. */
export const MAX_PHOTO_SIDE_PIXELS = 2000;

export const PHOTO_JPEG_QUALITY = 0.7;
