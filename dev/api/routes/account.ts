import { createAppRows } from './apps';
import { createConversationRows } from './conversations';
import { createHomeRows } from './home';
import { createScheduleRows } from './schedule';
import type {
  DataExport,
  Passkey,
  PasskeyRegistrationOptions,
  PasskeyRegistrationRequest,
  PasskeySignInOptions,
} from '../../../src/types/api';
import type { RouteContext } from '../types';

const PASSKEY_DOMAIN = 'api.sayso.test';
const EXPORT_ID = 'export-1';

export interface AccountRows {
  passkeys: Passkey[];
}

export function createAccountRows(): AccountRows {
  return { passkeys: [] };
}

export function registerAccountRoutes(routeContext: RouteContext): void {
  registerPasskeyOptionRoutes(routeContext);
  registerPasskeyRoutes(routeContext);
  registerPrivacyRoutes(routeContext);
}

function registerPasskeyOptionRoutes({ app, rows }: RouteContext): void {
  app.post('/auth/passkeys/registration-options', (context) =>
    context.json<PasskeyRegistrationOptions>({
      rp: { id: PASSKEY_DOMAIN, name: 'Sayso' },
      user: { id: rows.user.id, name: rows.user.email, displayName: rows.user.email },
      challenge: 'challenge',
      pubKeyCredParams: [],
      excludeCredentials: [],
      authenticatorSelection: {
        residentKey: 'required',
        requireResidentKey: true,
        userVerification: 'required',
      },
    }),
  );

  app.post('/auth/passkeys/sign-in-options', (context) =>
    context.json<PasskeySignInOptions>({
      rpId: PASSKEY_DOMAIN,
      challenge: 'challenge',
      userVerification: 'required',
    }),
  );
}

function registerPasskeyRoutes({ app, rows }: RouteContext): void {
  app.get('/auth/passkeys', (context) => context.json(rows.passkeys));

  app.post('/auth/passkeys', async (context) => {
    const { name, credential } = await context.req.json<PasskeyRegistrationRequest>();
    const passkey = {
      id: credential.id,
      name,
      createdAt: new Date().toISOString(),
      lastUsedAt: null,
    };
    rows.passkeys.push(passkey);
    return context.json(passkey, 201);
  });

  app.delete('/auth/passkeys/:passkeyId', (context) => {
    rows.passkeys = rows.passkeys.filter(({ id }) => id !== context.req.param('passkeyId'));
    return context.body(null, 204);
  });

  app.post('/auth/passkeys/verify', (context) =>
    context.json({ token: rows.token, user: rows.user }),
  );
}

function registerPrivacyRoutes({ app, rows, publishChange }: RouteContext): void {
  app.post('/exports', (context) =>
    context.json<DataExport>({ id: EXPORT_ID, status: 'pending' }, 202),
  );

  app.get('/exports/:exportId', (context) =>
    context.json<DataExport>({ id: EXPORT_ID, status: 'done' }),
  );

  app.delete('/me/data', (context) => {
    Object.assign(
      rows,
      createConversationRows(),
      createScheduleRows(),
      createAppRows(),
      createHomeRows(),
    );
    rows.user = { ...rows.user, dataDeletedAt: new Date().toISOString() };
    publishChange('me');
    return context.json(rows.user);
  });

  app.delete('/me/account', (context) => {
    rows.token = 'revoked';
    return context.body(null, 204);
  });
}
