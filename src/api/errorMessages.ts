import { getErrorCode, isNetworkError } from './errors';
import type { ErrorCode } from './generated';

export const CONNECTION_MESSAGE = 'Check your connection';
const UNEXPECTED_MESSAGE = 'Something went wrong. Please try again.';
const SERVER_DOWN_MESSAGE = 'Wearcast is unavailable right now. Try again in a moment.';
const TAGGING_MESSAGE = 'Automatic tagging is unavailable right now.';

const MESSAGES: Record<ErrorCode, string> = {
  account_deleted: 'This account has been deleted.',
  bad_request: UNEXPECTED_MESSAGE,
  body_photo_required: 'Add a photo of yourself first.',
  conflict: 'That changed a moment ago. Please try again.',
  current_password_required: 'Enter your current password.',
  database_unavailable: SERVER_DOWN_MESSAGE,
  fitting_limit_reached: 'Daily limit reached',
  fitting_unavailable: 'AI try-on is unavailable right now.',
  forbidden: 'Your account can’t do that.',
  image_too_large: 'That photo is too large. Choose one under 8 MB and 50 megapixels.',
  internal_error: UNEXPECTED_MESSAGE,
  invalid_credentials: 'Wrong email or password',
  invalid_magic_link: 'That link or code is wrong or has expired. Check it, or ask for a new one.',
  invalid_signature: 'We couldn’t load that photo. Please try again.',
  item_limit_reached: 'Your closet is full at 5,000 items. Delete one to add another.',
  mail_unavailable: 'We couldn’t send the email. Try again in a moment.',
  media_not_found: 'We couldn’t find that photo. Try adding it again.',
  method_not_allowed: UNEXPECTED_MESSAGE,
  not_found: 'We couldn’t find that. It may have been deleted.',
  outfit_limit_reached: 'You have 2,000 outfits. Delete one to add another.',
  payload_too_large: 'That’s too large to send. Photos can be up to 8 MB.',
  post_limit_reached: 'You’ve posted 30 times today. Try again tomorrow.',
  rate_limited: 'Too many tries. Wait a while, then try again.',
  storage_unavailable: 'We can’t store photos right now. Try again in a moment.',
  unauthenticated: 'Please sign in again.',
  unsupported_image: 'That file is damaged or isn’t a photo. Try another one.',
  upload_limit_reached: 'You’ve reached today’s photo limit. Try again tomorrow.',
  validation_failed: 'Some of those details aren’t valid. Check them and try again.',
  vision_failed: TAGGING_MESSAGE,
  vision_unavailable: TAGGING_MESSAGE,
  weather_unavailable: 'The weather service isn’t answering. Try again in a moment.',
  wrong_password: 'That isn’t your current password.',
};

/** Returns the text for `code`. A code from a newer server gets the general message. */
export function getErrorCodeMessage(code: ErrorCode | undefined): string {
  return (code && MESSAGES[code]) ?? UNEXPECTED_MESSAGE;
}

/** Describes any error in the user's words. */
export function getErrorMessage(error: unknown): string {
  return isNetworkError(error) ? CONNECTION_MESSAGE : getErrorCodeMessage(getErrorCode(error));
}
