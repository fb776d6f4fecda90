import type { CompletionRequest } from '../types';

export interface ScheduleItem {
  kind: 'event' | 'reminder' | 'alarm';
  title: string;
  when: string;
  targetId: string;
}

interface ActionRecord {
  tool: string;
  arguments: Record<string, string>;
  targetId?: string;
}

/** What the server has told the LLM about the date, the schedule and earlier actions. */
export interface SchedulePrompt {
  today: string;
  items: ScheduleItem[];
  lastAction: ActionRecord | undefined;
}

export function parseSchedulePrompt({ systemPrompt, messages }: CompletionRequest): SchedulePrompt {
  const itemLines = systemPrompt.match(/^\{"kind": .*"targetId": .*\}$/gm) ?? [];
  const lastActionLine = messages
    .flatMap(({ content }) => content.match(/(?<=^\[action\] ).*$/gm) ?? [])
    .at(-1);

  return {
    today: /local time is \w+ ([\d-]+)T/.exec(systemPrompt)?.[1] ?? '',
    items: itemLines.map((line) => JSON.parse(line) as ScheduleItem),
    lastAction: lastActionLine ? (JSON.parse(lastActionLine) as ActionRecord) : undefined,
  };
}
