import { startStandInServers } from './servers';
import { HUB_TOKEN_PREFIX } from './servers/hub/app';
import { getDatabaseUrl, getStandInVariables, loadEnvironmentFile } from './stack/environment';
import { getPorts } from './stack/ports';
import { runUntilFirstExit } from './stack/processes';
import { checkServerPackages, getServerCommands, prepareDatabase } from './stack/server';
import { DEVELOPMENT_API_PORT } from '../src/config/apiUrl';

loadEnvironmentFile();

const ports = getPorts(DEVELOPMENT_API_PORT);
const env = { ...getStandInVariables(ports), ...process.env, DATABASE_URL: getDatabaseUrl() };

checkServerPackages();
prepareDatabase(env);
startStandInServers(ports, (email, code) => console.log(`Sign-in code for ${email}: ${code}`));

console.log(`
  Browser preview  http://localhost:${ports.preview}
  Server           http://localhost:${ports.api}
  Metro            http://localhost:8081
  LLM              ${process.env.LLM_BASE_URL ?? `http://127.0.0.1:${ports.llm}/v1 (fake)`}
  Fake hub         http://127.0.0.1:${ports.hub} (token: ${HUB_TOKEN_PREFIX})

  Sign in with any e-mail address; its code is printed here. Ctrl-C stops everything.
`);

runUntilFirstExit([
  // The server listens on every interface so that a phone on the same network reaches it.
  ...getServerCommands(env, { host: '0.0.0.0', port: ports.api, shouldReload: true }),
  {
    name: 'preview',
    command: `expo start dev/preview --web --localhost --port ${ports.preview}`,
    env: { BROWSER: 'none' },
  },
  // `raw` gives Metro the terminal, which it needs for its QR code and key commands.
  { name: 'metro', command: 'expo start --dev-client', raw: true },
]);
