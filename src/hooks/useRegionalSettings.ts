import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

import { useAppForeground } from './useAppForeground';
import { readRegionalSettings } from '../services/regionalSettings';
import type { RegionalSettings } from '../types/regionalSettings';

/** Returns the device's zone, region and clock format. The object changes only when a value does. */
export function useRegionalSettings(): RegionalSettings {
  const [settings, setSettings] = useState(readRegionalSettings);

  useAppForeground(() => {
    setSettings((previousSettings) => replaceEqualDeep(previousSettings, readRegionalSettings()));
  });

  return settings;
}
