import { defineStrings } from '../defineStrings';

export const map = defineStrings({
  en: { zoomIn: 'Zoom in', zoomOut: 'Zoom out', north: 'N' },
  fi: { zoomIn: 'Lähennä', zoomOut: 'Loitonna', north: 'P' },
});
