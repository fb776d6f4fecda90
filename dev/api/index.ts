import { Hono } from 'hono';

import { createReplyQueue, type ReplyQueue } from './replyQueue';
import { createErrorResponse } from './responses';
import { createAccountRows, registerAccountRoutes } from './routes/account';
import { registerActionRoutes } from './routes/actions';
import { createAppRows, registerAppRoutes } from './routes/apps';
import { registerAssistantRoutes } from './routes/assistant';
import { createConversationRows, registerConversationRoutes } from './routes/conversations';
import { createHomeRows, registerHomeRoutes } from './routes/home';
import { createScheduleRows, registerScheduleRoutes } from './routes/schedule';
import { createSessionRows, registerSessionRoutes } from './routes/session';
import { createSocketServer, type SocketServer } from './sockets';
import type { RouteContext, Rows } from './types';
import type { InProcessServer } from '../adapters/network';

interface RecordedRequest {
  method: string;
  path: string;
  body: unknown;
}

/** Answers in place of a route, which `forward` calls. Throwing simulates a network failure. */
type Interceptor = (forward: () => Promise<Response>) => Response | Promise<Response>;

export interface FakeApi extends InProcessServer, Omit<SocketServer, 'acceptSocket'>, ReplyQueue {
  rows: Rows;
  requests: RecordedRequest[];
  /** `route` is `"<METHOD> <path>"`, or `"*"`. Returns the function that restores the route. */
  intercept: (route: string, interceptor: Interceptor) => () => void;
}

/** Creates an in-memory server with one account. It stores rows and holds no business rule. */
export function createFakeApi(): FakeApi {
  const app = new Hono();
  const rows = createRows();
  const requests: RecordedRequest[] = [];
  const interceptors = new Map<string, Interceptor>();
  const socketServer = createSocketServer((token) => token === rows.token);
  const replyQueue = createReplyQueue();

  registerRoutes({ app, rows, publishChange: socketServer.publishChange }, replyQueue);

  return {
    ...socketServer,
    ...replyQueue,
    rows,
    requests,
    intercept(route, interceptor) {
      interceptors.set(route, interceptor);
      return () => interceptors.delete(route);
    },
    async handleRequest(url, request) {
      const { method = 'GET', body } = request;
      const path = new URL(url).pathname;
      requests.push({
        method,
        path,
        body: typeof body === 'string' ? JSON.parse(body) : undefined,
      });

      const forward = async (): Promise<Response> => app.request(url, request);
      const interceptor = interceptors.get(`${method} ${path}`) ?? interceptors.get('*');
      return interceptor ? interceptor(forward) : forward();
    },
  };
}

function createRows(): Rows {
  return {
    ...createSessionRows(),
    ...createAccountRows(),
    ...createConversationRows(),
    ...createScheduleRows(),
    ...createAppRows(),
    ...createHomeRows(),
  };
}

function registerRoutes(context: RouteContext, replyQueue: ReplyQueue): void {
  // The session routes come first, because they install the token check for all later routes.
  registerSessionRoutes(context);
  registerAccountRoutes(context);
  registerConversationRoutes(context);
  registerAssistantRoutes(context, replyQueue);
  registerActionRoutes(context);
  registerScheduleRoutes(context);
  registerAppRoutes(context);
  registerHomeRoutes(context);
  context.app.notFound(() => createErrorResponse(404, 'not_found'));
}
