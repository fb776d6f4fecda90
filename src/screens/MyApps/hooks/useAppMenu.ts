import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { MAX_APP_NAME_LENGTH } from '../../../config/miniAppLimits';
import { useOverlays } from '../../../contexts/OverlayContext';
import { useUserStore } from '../../../contexts/UserStoreProvider';
import { getErrorMessage } from '../../../i18n/errorMessage';
import { deleteApp, renameApp } from '../../../services/api/generated';
import { appsQuery, storeEditedApp } from '../../../services/miniApps/apps';
import type { MiniApp } from '../../../types/api';

/** Returns the function that offers Rename and Delete for an app. */
export function useAppMenu(): (app: MiniApp) => void {
  const { t } = useTranslation(['apps', 'common']);
  const { cache } = useUserStore();
  const { showOptionMenu, requestConfirmation, requestName, showToast } = useOverlays();

  function showFailure(error: Error, retry: () => void): void {
    showToast({
      message: getErrorMessage(error),
      action: { label: t('common:retry'), onPress: retry },
    });
  }

  const renaming = useMutation({
    mutationFn: ({ id, name }: MiniApp) => renameApp({ path: { appId: id }, body: { name } }),
    onSuccess: ({ data: app }) => storeEditedApp(cache, app),
    onError: (error, app): void => showFailure(error, () => renaming.mutate(app)),
  });
  const deletion = useMutation({
    mutationFn: (appId: string) => deleteApp({ path: { appId } }),
    onSuccess: (_response, appId) =>
      cache.updateQuery(appsQuery.queryKey, (apps) => apps?.filter(({ id }) => id !== appId)),
    onError: (error, appId): void => showFailure(error, () => deletion.mutate(appId)),
  });

  async function promptRename(app: MiniApp): Promise<void> {
    const name = await requestName({
      title: t('list.renameTitle'),
      label: t('list.name'),
      initialValue: app.name,
      maxLength: MAX_APP_NAME_LENGTH,
    });
    if (name !== null) {
      renaming.mutate({ ...app, name });
    }
  }

  async function promptDelete(app: MiniApp): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('list.deleteTitle', { name: app.name }),
      message: t('list.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(app.id);
    }
  }

  return (app) =>
    showOptionMenu({
      title: app.name,
      options: [
        { label: t('common:rename'), icon: 'edit-2', onSelect: () => void promptRename(app) },
        {
          label: t('common:delete'),
          icon: 'trash-2',
          isDestructive: true,
          onSelect: () => void promptDelete(app),
        },
      ],
    });
}
