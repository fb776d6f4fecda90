import { i18n } from '../../../i18n';
import type { EditAppAction } from '../../../types/api';
import { BuildLink } from '../../apps/BuildLink';
import type { ActionPresentation } from '../types';

export function presentEditApp({ args }: EditAppAction): ActionPresentation {
  const { appName, instruction, buildId } = args;

  return {
    icon: 'edit-3',
    title: i18n.t('apps:action.editTitle'),
    sentence: i18n.t('apps:action.editSentence', { appName, instruction }),
    doneSentence: i18n.t('apps:action.editStarted', { appName }),
    changedResources: ['builds'],
    result: buildId ? <BuildLink buildId={buildId} /> : undefined,
  };
}
