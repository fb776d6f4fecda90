import type { Message } from '../types/api';

export function useAutoSpeak(_latestMessage: Message | undefined): void {}
