import { serve } from '@hono/node-server';

import type { Ports } from '../stack/ports';
import { createFakeHub } from './hub/app';
import { createFakeLlm } from './llm';
import { createSmtpSink, type SignInCodeListener } from './smtpSink';

const LOOPBACK_ADDRESS = '127.0.0.1';

export function startStandInServers(ports: Ports, onSignInCode?: SignInCodeListener): void {
  const { smtpServer, inbox } = createSmtpSink(onSignInCode);

  smtpServer.listen(ports.smtp, LOOPBACK_ADDRESS);
  serve({ fetch: inbox.fetch, hostname: LOOPBACK_ADDRESS, port: ports.inbox });
  serve({ fetch: createFakeLlm().fetch, hostname: LOOPBACK_ADDRESS, port: ports.llm });
  serve({ fetch: createFakeHub().fetch, hostname: LOOPBACK_ADDRESS, port: ports.hub });
}
