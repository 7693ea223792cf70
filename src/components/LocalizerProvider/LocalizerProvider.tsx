import type { ReactNode } from 'react';

import { LocalizerContext, useDeviceLocalizer } from '../../hooks/useLocalizer';

interface LocalizerProviderProps {
  /** The default is the phone's zone. */
  timeZone?: string;
  children: ReactNode;
}

export function LocalizerProvider({ timeZone, children }: LocalizerProviderProps) {
  return <LocalizerContext value={useDeviceLocalizer(timeZone)}>{children}</LocalizerContext>;
}
