import { z } from 'zod';

const urlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });
const requiredSchema = z.string().trim().min(1, { error: 'is not set' });

const deployConfigSchema = z
  .object({
    SHARE_BASE_URL: requiredSchema.pipe(urlSchema),
    MEDIA_BUCKET_URL: requiredSchema.pipe(urlSchema),
    MEDIA_BUCKET_REGION: requiredSchema,
    MEDIA_ACCESS_KEY_ID: requiredSchema,
    MEDIA_SECRET_ACCESS_KEY: requiredSchema,
    PUSH_GATEWAY_URL: urlSchema.or(z.literal('')),
    PUSH_GATEWAY_SECRET: z.string().trim(),
    IOS_BUNDLE_ID: requiredSchema,
  })
  .refine((config) => config.PUSH_GATEWAY_URL === '' || config.PUSH_GATEWAY_SECRET !== '', {
    path: ['PUSH_GATEWAY_SECRET'],
    error: 'is not set, although PUSH_GATEWAY_URL is',
  });

export type DeployConfig = z.infer<typeof deployConfigSchema>;

/** Throws an error that names every missing or invalid parameter, but none of the values. */
export function parseDeployConfig(values: Record<keyof DeployConfig, string>): DeployConfig {
  const result = deployConfigSchema.safeParse(values);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(`Invalid configuration: ${problems.join('; ')}. See functions/.env.example.`);
}
