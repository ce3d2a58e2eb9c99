import { z } from 'zod';

const secretSchema = z.string().min(16).max(512);

export const sessionRequestSchema = z
  .object({ deviceKey: secretSchema.optional(), refreshToken: z.string().min(1).max(512).optional() })
  .refine((body) => (body.deviceKey === undefined) !== (body.refreshToken === undefined), {
    path: ['deviceKey'],
    error: 'send either deviceKey or refreshToken',
  });
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

export const sessionReplySchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  expiresIn: z.int().describe('Seconds until the access token expires'),
});
export type SessionReply = z.infer<typeof sessionReplySchema>;

export const signOutRequestSchema = z.object({ refreshToken: z.string().min(1).max(512) });
