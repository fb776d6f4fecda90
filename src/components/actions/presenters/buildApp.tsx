import type { BuildAppAction } from '../../../types/api';
import type { ActionPresentation } from '../types';

export function presentBuildApp({ type }: BuildAppAction): ActionPresentation {
  return { icon: 'zap', title: type, sentence: type, doneSentence: type, changedResources: [] };
}
