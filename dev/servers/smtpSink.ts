import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

import { Hono } from 'hono';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export type SignInCodeListener = (email: string, code: string) => void;

interface SmtpSink {
  /** Accepts every message and delivers none. */
  smtpServer: SMTPServer;
  /** `GET /codes/:email` answers with the latest sign-in code sent to that address. */
  inbox: Hono;
}

export function createSmtpSink(onSignInCode?: SignInCodeListener): SmtpSink {
  const codesByEmail = new Map<string, string>();

  async function recordSignInCode(messageStream: Readable): Promise<void> {
    const message = await PostalMime.parse(await text(messageStream));
    const email = message.to?.[0]?.address;
    const code = message.text?.match(/\b\d{6}\b/)?.[0];

    if (email && code) {
      codesByEmail.set(email, code);
      onSignInCode?.(email, code);
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(messageStream, _session, callback): void {
      recordSignInCode(messageStream).then(() => callback(), callback);
    },
  });

  const inbox = new Hono().get('/codes/:email', (context) => {
    const code = codesByEmail.get(context.req.param('email'));
    return code ? context.text(code) : context.notFound();
  });

  return { smtpServer, inbox };
}
