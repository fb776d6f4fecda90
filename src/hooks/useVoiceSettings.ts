import { useCurrentUser, useUpdateCurrentUser } from './useCurrentUser';
import { useOverlays } from '../contexts/OverlayContext';
import { getErrorMessage } from '../i18n/errorMessage';
import type { User } from '../types/api';

type VoiceSettings = Pick<User, 'ttsRate' | 'autoSpeak'>;

interface VoiceSettingsController extends VoiceSettings {
  updateSettings: (changes: Partial<VoiceSettings>) => void;
}

/** A change shows at once, and reverts with a toast if the server does not accept it. */
export function useVoiceSettings(): VoiceSettingsController {
  const user = useCurrentUser();
  const { mutate, isPending, variables } = useUpdateCurrentUser();
  const { showToast } = useOverlays();
  const pendingChanges = isPending ? variables : {};

  return {
    ttsRate: pendingChanges.ttsRate ?? user.ttsRate,
    autoSpeak: pendingChanges.autoSpeak ?? user.autoSpeak,
    updateSettings: (changes) =>
      mutate(changes, { onError: (error) => showToast({ message: getErrorMessage(error) }) }),
  };
}
