import type { Message } from '../../types/api';

export function ActionCard(_props: { message: Message; isLatest: boolean }): null {
  return null;
}
