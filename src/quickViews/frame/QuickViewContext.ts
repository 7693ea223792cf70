import { createContext, use } from 'react';

import type { QuickView } from '../QuickView';

export interface QuickViewContextValue {
  view: QuickView;
  openPicker: () => void;
  openDetail?: () => void;
}

export const QuickViewContext = createContext<QuickViewContextValue | null>(null);

export function useQuickViewContext(): QuickViewContextValue {
  const value = use(QuickViewContext);
  if (!value) throw new Error('useQuickViewContext must be called inside <QuickViewContext>.');
  return value;
}
