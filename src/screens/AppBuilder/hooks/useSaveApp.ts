import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useUserStore } from '../../../contexts/UserStoreProvider';
import { saveApp } from '../../../services/api/generated';
import { playHaptic } from '../../../services/haptics';
import { storeEditedApp } from '../../../services/miniApps/apps';
import { storeBuild } from '../../../services/miniApps/builds';
import { removePreviewValues } from '../../../services/miniApps/previewValues';
import type { BuildDetail, MiniAppDetail } from '../../../types/api';
import type { StoredValues } from '../../../utils/sandbox/storedValues';

export function useSaveApp(
  build: BuildDetail,
): UseMutationResult<MiniAppDetail, Error, StoredValues> {
  const { cache, drafts } = useUserStore();

  return useMutation({
    async mutationFn(previewValues: StoredValues) {
      const entries = [...previewValues].map(([key, value]) => ({ key, value }));
      return (await saveApp({ body: { buildId: build.id, entries } })).data;
    },
    async onSuccess(app) {
      playHaptic('confirm');
      await storeEditedApp(cache, app);
      await storeBuild(cache, { ...build, appId: app.id, html: '' });
      await removePreviewValues(drafts, build.id);
    },
    onError: () => playHaptic('failure'),
  });
}
