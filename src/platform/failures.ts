import { PlainError } from '@/utils/errors';

/** For a write that fails before there is a form to keep: at sign-in, or on opening. */
export function noRoom(): never {
  throw new PlainError(
    'The app could not save to this device. Check that it has free space, then try again. Nothing was deleted.'
  );
}

/** Only the browser fetches code as it goes. A phone has all of it from the start. */
export class NotDownloaded extends PlainError {}

export function notDownloaded(): never {
  throw new NotDownloaded(
    'This part of the app has not been downloaded yet. Connect to the internet for a moment, then try again. Your data is safe.'
  );
}
