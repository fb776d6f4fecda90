import { createContext, use } from 'react';

import type { IconName, LabeledAction } from '../types/controls';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface NameRequest {
  title: string;
  label: string;
  initialValue: string;
  maxLength: number;
}

export interface OptionMenuRequest {
  title: string;
  options: { label: string; icon: IconName; isDestructive?: boolean; onSelect: () => void }[];
}

export interface ToastRequest {
  message: string;
  action?: LabeledAction;
}

export interface Overlays {
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  /** Resolves with the trimmed name, or with `null` when the user cancels. */
  requestName: (request: NameRequest) => Promise<string | null>;
  showOptionMenu: (request: OptionMenuRequest) => void;
  showToast: (request: ToastRequest) => void;
}

export const OverlayContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = use(OverlayContext);
  if (!overlays) throw new Error('useOverlays must be called inside OverlayProvider');
  return overlays;
}
