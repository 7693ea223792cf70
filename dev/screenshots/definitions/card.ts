import { defineQuickViewScreenshots, type Screenshot } from '../Screenshot';

export const screenshots: Screenshot[] = defineQuickViewScreenshots('wind', 'scaffold', {
  showsLoading: true,
});
