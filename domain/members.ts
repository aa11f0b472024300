import { z } from 'zod';

import { MAX_TEXT_LENGTHS, MIN_PASSWORD_LENGTH } from './limits';
import { createTextSchema } from './text';

export const emailSchema = z
  .string()
  .trim()
  .regex(z.regexes.unicodeEmail, { error: 'Enter a valid e-mail address.' });

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, { error: `Use at least ${MIN_PASSWORD_LENGTH} characters.` });

export const currentPasswordSchema = z.string().min(1, { error: 'Enter your password.' });

export const organizationNameSchema = createTextSchema(
  'The organization',
  MAX_TEXT_LENGTHS.organization,
);

export const profileSchema = z.object({
  displayName: createTextSchema('Your name', MAX_TEXT_LENGTHS.displayName).min(1, {
    error: 'Enter your name.',
  }),
  jobTitle: createTextSchema('The job title', MAX_TEXT_LENGTHS.jobTitle),
  organization: organizationNameSchema,
  bio: createTextSchema('The bio', MAX_TEXT_LENGTHS.bio),
});
export type ProfileInput = z.infer<typeof profileSchema>;
