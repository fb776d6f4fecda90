import { string } from 'yup';

export const SIGN_IN_CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;

// yup accepts a domain without a dot, which the server rejects.
const emailSchema = string()
  .required()
  .max(MAX_EMAIL_LENGTH)
  .email()
  .matches(/@.+\...+$/);

export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

export function isValidEmail(email: string): boolean {
  return emailSchema.isValidSync(email);
}

/** Keeps the digits of typed or pasted `text`, such as "123 456" or a line of the e-mail. */
export function extractSignInCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
