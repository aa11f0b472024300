import { z } from 'zod';

import { currentPasswordSchema, emailSchema, newPasswordSchema } from '@domain/members';

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export const passwordResetSchema = z.object({ email: emailSchema });

export type Credentials = z.infer<typeof signInSchema>;
