import {z} from 'zod';

import {requestCodeBody, verifyCodeBody} from '../../api';

/** Applies a rule of the server to text as it is typed or pasted, with a message for the user. */
function createFieldSchema(serverSchema, normalizeText, message) {
  return z
    .string()
    .transform(normalizeText)
    .refine((text) => serverSchema.safeParse(text).success, message);
}

export const emailFormSchema = z.object({
  email: createFieldSchema(
    requestCodeBody.shape.email,
    (text) => text.trim().toLowerCase(),
    'Enter an email address, such as name@example.com',
  ),
});

export const codeFormSchema = z.object({
  code: createFieldSchema(
    verifyCodeBody.shape.code,
    (text) => text.replace(/[\s-]/g, ''),
    'Enter the 6 digits from the email',
  ),
});
