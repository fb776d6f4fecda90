import type { CompletionRequest, FakeReply, FakeToolCall } from '../types';
import { parseCallRequest } from './calls';
import { parseSchedulePrompt, type ScheduleItem, type SchedulePrompt } from './schedulePrompt';
import { findDay, findLocalTime, removeTimePhrases } from './timePhrases';

const REMINDER_REQUEST = /^remind me to (.+)/i;
const EVENT_REQUEST = /^(?:add|book|create|schedule|pencil in) (?:an? |the )?(.+)/i;
const CHANGE_REQUEST = /^(move|cancel|delete|mark) (?:the |my )?(.+?)(?:( to .+)| (?:as )?done)?$/i;
const CORRECTION = /\bmake it /i;
const SCHEDULE_QUESTION = /^(?:am i (?:free|busy)|what(?:'s| is) on|what do i have)\b/i;
const ISO_DAY = /\d{4}-\d\d-\d\d/;

export function answerScheduleRequest(request: CompletionRequest): FakeReply | undefined {
  const prompt = parseSchedulePrompt(request);
  const text = request.userText.replace(/[.!?]$/, '');
  if (SCHEDULE_QUESTION.test(text)) return { text: describeDay(text, prompt) };

  const toolCalls = text
    .split(/ and (?=remind |call |add |book )/i)
    .flatMap(
      (clause) =>
        parseCreation(clause, prompt) ??
        parseChange(clause, prompt) ??
        parseCorrection(clause, prompt) ??
        parseCallRequest(clause) ??
        [],
    );
  return toolCalls.length > 0 ? { toolCalls } : undefined;
}

function parseCreation(clause: string, { today }: SchedulePrompt): FakeToolCall | undefined {
  const localTime = findLocalTime(clause, today);
  const text = REMINDER_REQUEST.exec(removeTimePhrases(clause))?.[1];
  const title = EVENT_REQUEST.exec(removeTimePhrases(clause))?.[1];

  if (text) return { name: 'set_reminder', arguments: { text, dueAt: localTime } };
  if (title && localTime) return { name: 'create_event', arguments: { title, start: localTime } };
  return undefined;
}

function parseChange(clause: string, prompt: SchedulePrompt): FakeToolCall | undefined {
  const [, verb, reference, destination = ''] = CHANGE_REQUEST.exec(clause.toLowerCase()) ?? [];
  if (!reference) return undefined;

  const item = findItem(reference, prompt);
  const name = item?.kind === 'event' ? 'create_event' : 'set_reminder';
  const update = { operation: 'update', targetId: item?.targetId };

  if (verb === 'mark') return { name, arguments: { ...update, done: true } };
  if (verb === 'move') {
    const localTime = findLocalTime(destination, prompt.today, item?.when.match(ISO_DAY)?.[0]);
    return { name, arguments: { ...update, [getTimeArgumentName(name)]: localTime } };
  }
  return { name, arguments: { ...update, operation: 'delete' } };
}

function parseCorrection(clause: string, prompt: SchedulePrompt): FakeToolCall | undefined {
  if (!prompt.lastAction || !CORRECTION.test(clause)) return undefined;

  const { tool, arguments: lastArguments, targetId } = prompt.lastAction;
  const timeName = getTimeArgumentName(tool);
  const lastDay = lastArguments[timeName]?.match(ISO_DAY)?.[0];
  const localTime = findLocalTime(clause, prompt.today, lastDay);
  if (!lastDay || !localTime) return undefined;

  const target = targetId ? { operation: 'update', targetId } : {};
  return { name: tool, arguments: { ...lastArguments, ...target, [timeName]: localTime } };
}

function findItem(reference: string, prompt: SchedulePrompt): ScheduleItem | undefined {
  return prompt.items.find(({ title, targetId }) =>
    reference === 'it'
      ? targetId === prompt.lastAction?.targetId
      : title.toLowerCase().includes(reference),
  );
}

function getTimeArgumentName(toolName: string): string {
  return toolName === 'create_event' ? 'start' : 'dueAt';
}

function describeDay(question: string, { today, items }: SchedulePrompt): string {
  const day = findDay(question, today) ?? today;
  const plans = items
    .filter(({ when }) => when.includes(day))
    .map(({ title, when }) => `${title} (${/T(\d\d:\d\d)/.exec(when)?.[1] ?? 'all day'})`);
  const answer = plans.length > 0 ? `You have ${plans.join(', ')}.` : 'You have nothing planned.';

  return `${answer} I can see only Sayso's calendar.`;
}
