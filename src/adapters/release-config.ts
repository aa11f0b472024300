import { z } from 'zod';

const requiredValue = z.string({ error: 'is missing' }).min(1, { error: 'is missing' });
const httpsUrl = requiredValue.pipe(z.url({ protocol: /^https$/, error: 'must be an https URL' }));

const releaseConfigSchema = z.object({
  BRIEFCAST_FIREBASE_API_KEY: requiredValue,
  BRIEFCAST_FIREBASE_PROJECT_ID: requiredValue,
  BRIEFCAST_FIREBASE_APP_ID: requiredValue,
  BRIEFCAST_SHARE_BASE_URL: httpsUrl,
  BRIEFCAST_TERMS_URL: httpsUrl,
  BRIEFCAST_PRIVACY_URL: httpsUrl,
});

export type ReleaseConfig = z.infer<typeof releaseConfigSchema>;

/** `extra` is the section of the app config that app.config.ts fills from the environment. */
export function parseReleaseConfig(extra: unknown): ReleaseConfig {
  const result = releaseConfigSchema.safeParse(extra ?? {});
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
    throw new Error(`Invalid app configuration: ${problems.join('; ')}. See .env.example.`);
  }
  return result.data;
}
