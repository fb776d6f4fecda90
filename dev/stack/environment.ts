import { existsSync } from 'node:fs';

import type { Ports } from './ports';

const DEFAULT_DATABASE_URL = 'postgres:///sayso';

export const DEVELOPMENT_SETTINGS_MODULE = 'config.settings.development';

/** Adds the variables of `.env` to `process.env`; variables that are already set take precedence. */
export function loadEnvironmentFile(): void {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
}

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

/** Returns the variables that point the server at the stand-in servers on `ports`. */
export function getStandInVariables(ports: Ports): Record<string, string> {
  return {
    DJANGO_SETTINGS_MODULE: DEVELOPMENT_SETTINGS_MODULE,
    EMAIL_URL: `smtp://127.0.0.1:${ports.smtp}`,
    HUB_ALLOWED_NETWORKS: '127.0.0.0/8',
    LLM_API_KEY: 'fake',
    LLM_BASE_URL: `http://127.0.0.1:${ports.llm}/v1`,
    LLM_MODEL: 'fake',
    PASSKEY_EXTRA_ORIGINS: `http://localhost:${ports.preview}`,
  };
}
