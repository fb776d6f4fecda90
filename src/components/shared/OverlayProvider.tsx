import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { OptionMenu } from './OptionMenu';
import { RenameDialog } from './RenameDialog';
import { SheetHost } from './SheetHost';
import { Toast } from './Toast';
import { useDialogRequest } from './useDialogRequest';
import {
  OverlayContext,
  type ConfirmationRequest,
  type NameRequest,
  type OptionMenuRequest,
  type Overlays,
  type ToastRequest,
} from '../../contexts/OverlayContext';

/** Renders the sheets, dialogs and toast that `children` request through `useOverlays`. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const confirmDialog = useDialogRequest<ConfirmationRequest, boolean>(false);
  const renameDialog = useDialogRequest<NameRequest, string | null>(null);
  const [optionMenu, setOptionMenu] = useState<OptionMenuRequest | null>(null);
  const [toast, setToast] = useState<ToastRequest | null>(null);

  const dismissToast = useCallback(() => setToast(null), []);
  const overlays = useMemo<Overlays>(
    () => ({
      requestConfirmation: confirmDialog.openDialog,
      requestName: renameDialog.openDialog,
      showOptionMenu: setOptionMenu,
      showToast: setToast,
    }),
    [confirmDialog.openDialog, renameDialog.openDialog],
  );

  return (
    <OverlayContext value={overlays}>
      <SheetHost>
        {children}
        {optionMenu && <OptionMenu {...optionMenu} onClose={() => setOptionMenu(null)} />}
      </SheetHost>
      {toast && <Toast request={toast} onDismiss={dismissToast} />}
      {confirmDialog.request && (
        <ConfirmDialog {...confirmDialog.request} onResult={confirmDialog.closeDialog} />
      )}
      {renameDialog.request && (
        <RenameDialog {...renameDialog.request} onResult={renameDialog.closeDialog} />
      )}
    </OverlayContext>
  );
}
