import { z } from 'zod';

import { zProfileUpdate, zSignUpRequest } from '../api/generated/zod.gen';

const passwordLimits = zSignUpRequest.shape.password;
const displayNameLimits = zProfileUpdate.shape.display_name.unwrap();

export const MAX_DISPLAY_NAME_LENGTH = displayNameLimits.maxLength ?? undefined;

export const VERIFICATION_CODE_LENGTH = 6;

export const PASSWORD_HINT = `At least ${passwordLimits.minLength} characters`;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: 'Enter your email address' }));

export const enteredPasswordSchema = z.string().min(1, 'Enter your password');

export const newPasswordSchema = z
  .string()
  .refine(
    (password) => passwordLimits.safeParse(password).success,
    `Use ${passwordLimits.minLength} to ${passwordLimits.maxLength} characters`,
  );

export const displayNameSchema = z
  .string()
  .trim()
  .refine(
    (name) => displayNameLimits.safeParse(name).success,
    `Use ${displayNameLimits.minLength} to ${displayNameLimits.maxLength} characters`,
  );

/** Keeps the digits of a typed or pasted code, such as "123 456". */
export function extractVerificationCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, VERIFICATION_CODE_LENGTH);
}
