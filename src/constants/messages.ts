export const OFFLINE_MESSAGE = "You're offline — try again when connected";
export const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';
export const SAVE_FAILED_MESSAGE =
  'Could not save on this phone. Free up some space and try again.';
