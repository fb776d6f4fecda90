import type { CompletionRequest, FakeReply } from '../types';

const MAX_BRIGHTNESS = 255;

const COMMAND_PATTERNS = [
  /\b(?:turn|switch) (?<verb>on|off) (?<target>.+)$/,
  /\b(?:turn|switch) (?<target>.+) (?<verb>on|off)$/,
  /^(?<target>.*\b(?:light|lamp|fan)s?) (?<verb>on|off)$/,
  /\b(?<verb>open|close) (?<target>.*\b(?:garage|door|gate|curtain|blind)s?\b.*)$/,
  /\b(?<verb>set|dim) (?<target>.+) to (?<percent>\d{1,3}) ?(?:%|percent)$/,
];

const COMMANDS_BY_VERB: Record<string, string> = {
  on: 'turn_on',
  off: 'turn_off',
  open: 'open',
  close: 'close',
  set: 'set_brightness',
  dim: 'set_brightness',
};

const STATE_QUESTION_PATTERN = /^(?:is|are) (?:the |my )?(?<name>.+) (?:on|off|open|closed)$/;
const PROMPT_DEVICE_PATTERN = /^\{"name": "(?<name>[^"]+)".*"state": "(?<state>[^"]+)"/gm;

/** Answers from the device lines of the system prompt, as a real model would. */
function answerStateQuestion(requestedName: string, systemPrompt: string): FakeReply {
  const device = [...systemPrompt.matchAll(PROMPT_DEVICE_PATTERN)]
    .map((match) => match.groups)
    .find((groups) => groups?.name?.toLowerCase().includes(requestedName));

  return { text: device ? `${device.name} is ${device.state}.` : 'I can’t see that device.' };
}

function answerCommand({ verb = '', target = '', percent }: Record<string, string>): FakeReply {
  const [name, area] = target.replace(/^all /, '').split(' in the ');
  const toolArguments = {
    command: COMMANDS_BY_VERB[verb],
    name,
    area,
    all: target.startsWith('all '),
    brightness: percent ? Math.round((Number(percent) * MAX_BRIGHTNESS) / 100) : undefined,
  };
  return { toolCalls: [{ name: 'device_command', arguments: toolArguments }] };
}

export function answerDevicesRequest(request: CompletionRequest): FakeReply | undefined {
  const text = request.userText.toLowerCase().replace(/[.!?\s]+$/, '');

  const requestedName = STATE_QUESTION_PATTERN.exec(text)?.groups?.name;
  if (requestedName) {
    return answerStateQuestion(requestedName, request.systemPrompt);
  }

  const commandParts = COMMAND_PATTERNS.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
  return commandParts && answerCommand(commandParts);
}
