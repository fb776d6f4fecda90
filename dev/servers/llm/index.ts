import { EventEmitter, once } from 'node:events';

import { Hono } from 'hono';
import { streamSSE } from 'hono/streaming';

import { answerAppsRequest } from './scenarios/apps';
import { answerCallsRequest } from './scenarios/calls';
import { answerChatRequest } from './scenarios/chat';
import { answerDevicesRequest } from './scenarios/devices';
import { answerScheduleRequest } from './scenarios/schedule';
import { streamReply } from './streamReply';
import type { ChatMessage, CompletionRequest, FakeReply, ScriptedReply } from './types';

interface CompletionBody {
  messages: ChatMessage[];
  tools?: { function: { name: string } }[];
}

interface Script {
  reply: ScriptedReply;
  resumeSignal: Promise<unknown>;
}

function parseCompletionBody({ messages, tools = [] }: CompletionBody): CompletionRequest {
  return {
    systemPrompt: messages.find((message) => message.role === 'system')?.content ?? '',
    userText: messages.findLast((message) => message.role === 'user')?.content ?? '',
    messages,
    toolNames: tools.map((tool) => tool.function.name),
  };
}

function answerRequest(request: CompletionRequest): FakeReply {
  return (
    answerAppsRequest(request) ??
    answerScheduleRequest(request) ??
    answerCallsRequest(request) ??
    answerDevicesRequest(request) ??
    answerChatRequest(request)
  );
}

/** A Chat Completions endpoint that answers from scenarios, or from a reply that a test scripted. */
export function createFakeLlm(): Hono {
  const scriptsByPrompt = new Map<string, Script>();
  const resumeEvents = new EventEmitter().setMaxListeners(Infinity);
  const app = new Hono();

  app.post('/scripts', async (context) => {
    const { prompt, reply } = await context.req.json<{ prompt: string; reply: ScriptedReply }>();
    scriptsByPrompt.set(prompt, { reply, resumeSignal: once(resumeEvents, prompt) });
    return context.body(null, 204);
  });

  app.post('/resume', async (context) => {
    const { prompt } = await context.req.json<{ prompt: string }>();
    resumeEvents.emit(prompt);
    return context.body(null, 204);
  });

  app.post('/v1/chat/completions', async (context) => {
    const request = parseCompletionBody(await context.req.json<CompletionBody>());
    const script = scriptsByPrompt.get(request.userText);

    if (script?.reply.status) {
      return context.json({ error: { message: 'Scripted failure' } }, script.reply.status);
    }
    return streamSSE(context, (stream) =>
      streamReply(stream, script?.reply ?? answerRequest(request), script?.resumeSignal),
    );
  });

  return app;
}
