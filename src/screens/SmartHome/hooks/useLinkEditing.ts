import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';

interface LinkEditing {
  isEditing: boolean;
  startEditing: () => void;
  markChanged: () => void;
  /** Asks first once `markChanged` was called. */
  cancelEditing: () => void;
}

/** Opens and closes the form that replaces the link with the id `linkId`. */
export function useLinkEditing(linkId: string | undefined): LinkEditing {
  const isFocused = useIsFocused();
  const confirmDiscard = useDiscardConfirmation();
  const [hasChanges, setHasChanges] = useState(false);

  // Saving gives the link a new id, which also closes the form.
  const [editedLinkId, setEditedLinkId] = useState<string>();
  const isEditing = editedLinkId !== undefined && editedLinkId === linkId;

  function startEditing(): void {
    setHasChanges(false);
    setEditedLinkId(linkId);
  }

  async function closeIfConfirmed(): Promise<void> {
    if (!hasChanges || (await confirmDiscard())) {
      setEditedLinkId(undefined);
    }
  }

  const cancelEditing = (): void => void closeIfConfirmed();
  useAndroidBack(cancelEditing, isFocused && isEditing);

  return { isEditing, startEditing, markChanged: () => setHasChanges(true), cancelEditing };
}
