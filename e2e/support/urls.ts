import { getDatabaseUrl, loadEnvironmentFile } from '../../dev/stack/environment';
import { getPorts } from '../../dev/stack/ports';

loadEnvironmentFile();

// These differ from the ports of `npm run dev`, so both can run at once.
export const PORTS = getPorts(Number(process.env.E2E_BASE_PORT ?? 8010));

// WebAuthn accepts `localhost` as a relying party, but no IP address.
export const PREVIEW_URL = `http://localhost:${PORTS.preview}`;
export const API_URL = `http://localhost:${PORTS.api}`;
export const HUB_URL = `http://127.0.0.1:${PORTS.hub}`;
export const INBOX_URL = `http://127.0.0.1:${PORTS.inbox}`;
export const LLM_URL = `http://127.0.0.1:${PORTS.llm}`;

export function getTestDatabaseUrl() {
  const url = new URL(getDatabaseUrl());
  url.pathname += '_e2e';
  return url.href;
}
