import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const emailSchema = z
  .string()
  .trim()
  .min(1, 'Enter your email address')
  .pipe(
    z.email({ pattern: z.regexes.unicodeEmail, error: 'Enter an address like name@example.com' }),
  );

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password'),
});

export const resetRequestSchema = z.object({ email: emailSchema });

export const newPasswordSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/\s/g, ''))
    .regex(/^\d{6}$/, 'Enter the six digits from the email'),
  newPassword: z
    .string()
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
    .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`),
});
