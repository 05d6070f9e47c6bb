import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { ServerOptions } from './server.ts';

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string('Expected a PostgreSQL connection URL').min(1),
});

const serverEnvironmentSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8443),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  // A hop count, a boolean, or a comma-separated list of proxy addresses and subnets.
  TRUST_PROXY: z.union([z.coerce.number().int(), z.stringbool(), z.string()]).optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug', 'silent']).default('info'),
});

export interface ServerConfig extends ServerOptions {
  logLevel: string;
}

function parseEnvironment<TValues>(
  schema: z.ZodType<TValues>,
  environment: NodeJS.ProcessEnv,
): TValues {
  const result = schema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

/** Reads the production configuration, which never serves plain HTTP to clients. */
export function readServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const values = parseEnvironment(serverEnvironmentSchema, environment);
  const config = {
    host: values.HOST,
    port: values.PORT,
    // Express's `true` trusts every hop, so a client could choose its address in X-Forwarded-For.
    trustProxy: values.TRUST_PROXY === true ? 1 : values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
  };
  if (values.TLS_CERT_FILE && values.TLS_KEY_FILE) {
    return {
      ...config,
      tls: { cert: readFileSync(values.TLS_CERT_FILE), key: readFileSync(values.TLS_KEY_FILE) },
    };
  }
  if (!values.TRUST_PROXY) {
    throw new Error(
      'TLS is required: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind a proxy that terminates TLS',
    );
  }
  return config;
}
