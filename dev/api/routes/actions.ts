import type { Context } from 'hono';

import type { Action, ActionResultRequest } from '../../../src/types/api';
import type { RouteContext } from '../types';

type ActionChanges = Partial<Pick<Action, 'state' | 'error'>>;

/** Changes only an action's state. A test that needs its effect intercepts the route. */
export function registerActionRoutes({ app, rows }: RouteContext): void {
  function updateAction(
    context: Context,
    getChanges: (action: Action) => ActionChanges,
  ): Response | Promise<Response> {
    const message = rows.messages.find(({ id }) => id === context.req.param('id'));
    if (!message?.action) {
      return context.notFound();
    }

    message.action = { ...message.action, ...getChanges(message.action) };
    return context.json(message);
  }

  app.post('/messages/:id/action/confirm', (context) =>
    updateAction(context, ({ type }) => ({
      state: type === 'call_contact' ? 'confirmed' : 'done',
    })),
  );

  app.post('/messages/:id/action/cancel', (context) =>
    updateAction(context, () => ({ state: 'cancelled' })),
  );

  app.post('/messages/:id/action/result', async (context) => {
    const { error } = await context.req.json<ActionResultRequest>();
    return updateAction(context, () => ({ state: error ? 'failed' : 'done', error }));
  });
}
