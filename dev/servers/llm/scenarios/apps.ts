import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { CompletionRequest, FakeReply } from '../types';

const GENERATION_PROMPT_MARKER = 'You build small phone apps';
const EDIT_PROMPT_MARKER = '<<<<<<< SEARCH';
const CODE_CHUNK_LENGTH = 80;

const APP_FILES = [
  { pattern: /habit/i, fileName: 'habitTracker.html' },
  { pattern: /budget|money|expense|spend/i, fileName: 'budgetTracker.html' },
  { pattern: /quiz|trivia/i, fileName: 'quiz.html' },
];

const BUILD_REQUEST_PATTERN =
  /^(?:build|make|create)(?: me)? (an? .*\b(?:app|tracker|quiz|game)\b.*)/i;
const EDIT_REQUEST_PATTERN = /^(add .+) to my (.+?)(?: app)?[.!]?$/i;
// One line of the system prompt's app list: - "Habit Tracker" (appId 0b0e…)
const APP_LINE_PATTERN = /^- "(.+)" \(appId ([\da-f-]{36})\)$/gm;

function replyWithFile(fileName: string): FakeReply {
  const text = readFileSync(join(__dirname, '../apps', fileName), 'utf8');
  return { text, chunkLength: CODE_CHUNK_LENGTH };
}

function generateApp(description: string): FakeReply {
  const appFile = APP_FILES.find(({ pattern }) => pattern.test(description));
  return appFile
    ? replyWithFile(appFile.fileName)
    : { text: 'REFUSED: The development model builds only a habit tracker, budget or quiz.' };
}

function editApp(editPrompt: string): FakeReply {
  const instruction = editPrompt.split('# Instruction').at(-1) ?? '';
  return /dark|night/i.test(instruction)
    ? replyWithFile('darkThemeEdit.txt')
    : { text: 'REFUSED: The development model can only add a dark theme.' };
}

function proposeBuild({ userText }: CompletionRequest): FakeReply | undefined {
  const description = BUILD_REQUEST_PATTERN.exec(userText)?.[1];
  return description
    ? { toolCalls: [{ name: 'build_app', arguments: { description } }] }
    : undefined;
}

function proposeEdit({ userText, systemPrompt }: CompletionRequest): FakeReply | undefined {
  const [, instruction, appName] = EDIT_REQUEST_PATTERN.exec(userText) ?? [];
  const appId = [...systemPrompt.matchAll(APP_LINE_PATTERN)].find(
    ([, name]) => name?.toLowerCase() === appName?.toLowerCase(),
  )?.[2];
  return appId
    ? { toolCalls: [{ name: 'edit_app', arguments: { appId, instruction } }] }
    : undefined;
}

export function answerAppsRequest(request: CompletionRequest): FakeReply | undefined {
  if (request.systemPrompt.includes(EDIT_PROMPT_MARKER)) {
    return editApp(request.userText);
  }
  if (request.systemPrompt.includes(GENERATION_PROMPT_MARKER)) {
    return generateApp(request.userText);
  }
  return proposeBuild(request) ?? proposeEdit(request);
}
