/** The local value that exists while the camera or the photo library covers a form. */
export const INTERRUPTED_FORM_KEY = 'interruptedForm';
