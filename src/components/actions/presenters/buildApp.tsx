import { i18n } from '../../../i18n';
import type { BuildAppAction } from '../../../types/api';
import { BuildLink } from '../../apps/BuildLink';
import type { ActionPresentation } from '../types';

export function presentBuildApp({ args }: BuildAppAction): ActionPresentation {
  const { description, name, buildId } = args;

  return {
    icon: 'grid',
    title: i18n.t('apps:action.buildTitle'),
    sentence: i18n.t('apps:action.buildSentence', { description }),
    details: name ? [{ label: i18n.t('apps:list.name'), value: name }] : undefined,
    doneSentence: i18n.t('apps:action.buildStarted'),
    changedResources: ['builds'],
    result: buildId ? <BuildLink buildId={buildId} /> : undefined,
  };
}
