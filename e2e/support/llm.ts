import axios from 'axios';

import { LLM_URL } from './urls';
import type { ScriptedReply } from '../../dev/servers/llm/types';

/** Makes the fake LLM answer `prompt` with `reply`. Tests run in parallel: use a unique prompt. */
export async function scriptReply(prompt: string, reply: ScriptedReply) {
  await axios.post(`${LLM_URL}/scripts`, { prompt, reply });
}

/** Lets the reply to `prompt` continue with its `textAfterPause`. */
export async function resumeReply(prompt: string) {
  await axios.post(`${LLM_URL}/resume`, { prompt });
}
