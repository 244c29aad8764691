import { availableParallelism } from 'node:os';
import { z } from 'zod';

const DEFAULT_THREAD_COUNT = Math.min(availableParallelism(), 4);

function splitList(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

/** Express takes either a count of proxy hops or a list of proxy addresses. */
function parseTrustedProxies(text: string): number | string[] {
  return /^\s*\d+\s*$/.test(text) ? Number(text) : splitList(text);
}

const integerSchema = z.coerce.number().int();

const settingsSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: integerSchema.min(0).max(65_535).default(8787),
  RATE_LIMIT_PER_MINUTE: integerSchema.min(1).default(20),
  TRUST_PROXY: z.string().default('').transform(parseTrustedProxies),
  CORS_ORIGINS: z.string().default('').transform(splitList),
  RECOGNITION_THREADS: integerSchema.min(1).default(DEFAULT_THREAD_COUNT),
  QUEUE_CAPACITY: integerSchema.min(1).default(8),
});

export type Settings = z.infer<typeof settingsSchema>;

/** A blank variable counts as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const variables = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = settingsSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
