import { defineStrings } from '../defineStrings';

export const map = defineStrings({
  en: { zoomIn: 'Zoom in', zoomOut: 'Zoom out' },
  fi: { zoomIn: 'Lähennä', zoomOut: 'Loitonna' },
});
