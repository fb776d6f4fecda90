import type { Event, Reminder } from '../../../src/types/api';
import { createErrorResponse, createPage } from '../responses';
import type { RouteContext } from '../types';

export interface ScheduleRows {
  events: Event[];
  reminders: Reminder[];
}

export function createScheduleRows(): ScheduleRows {
  return { events: [], reminders: [] };
}

function registerItemRoutes(
  { app, rows, publishChange }: RouteContext,
  resource: keyof ScheduleRows,
): void {
  const getItems = (): (Event | Reminder)[] => rows[resource];

  app.get(`/${resource}`, (context) =>
    context.json(createPage(getItems(), context.req.query('cursor'))),
  );

  app.post(`/${resource}`, async (context) => {
    const newItem = await context.req.json<Event | Reminder>();
    const storedItem = getItems().find(({ id }) => id === newItem.id);
    if (!storedItem) {
      getItems().push(newItem);
    }

    publishChange(resource, newItem.id);
    return context.json(storedItem ?? newItem, 201);
  });

  app.patch(`/${resource}/:id`, async (context) => {
    const item = getItems().find(({ id }) => id === context.req.param('id'));
    if (!item) {
      return createErrorResponse(404, 'not_found');
    }

    Object.assign(item, await context.req.json());
    publishChange(resource, item.id);
    return context.json(item);
  });

  app.delete(`/${resource}/:id`, (context) => {
    const itemId = context.req.param('id');
    const index = getItems().findIndex(({ id }) => id === itemId);
    if (index === -1) {
      return createErrorResponse(404, 'not_found');
    }

    getItems().splice(index, 1);
    publishChange(resource, itemId);
    return context.body(null, 204);
  });
}

export function registerScheduleRoutes(context: RouteContext): void {
  registerItemRoutes(context, 'events');
  registerItemRoutes(context, 'reminders');
}
