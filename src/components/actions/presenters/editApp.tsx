import type { EditAppAction } from '../../../types/api';
import type { ActionPresentation } from '../types';

export function presentEditApp({ type }: EditAppAction): ActionPresentation {
  return { icon: 'zap', title: type, sentence: type, doneSentence: type, changedResources: [] };
}
