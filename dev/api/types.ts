import type { Hono } from 'hono';

import type { AccountRows } from './routes/account';
import type { AppRows } from './routes/apps';
import type { ConversationRows } from './routes/conversations';
import type { HomeRows } from './routes/home';
import type { ScheduleRows } from './routes/schedule';
import type { SessionRows } from './routes/session';

export type Rows = AccountRows & AppRows & ConversationRows & HomeRows & ScheduleRows & SessionRows;

export interface RouteContext {
  app: Hono;
  rows: Rows;
  publishChange: (resource: string, id?: string) => void;
}
