import type { DeviceCommandAction } from '../../../types/api';
import type { ActionPresentation } from '../types';

export function presentDeviceCommand({ type }: DeviceCommandAction): ActionPresentation {
  return { icon: 'zap', title: type, sentence: type, doneSentence: type, changedResources: [] };
}
