import type { QuickView } from '../QuickView';
import { CurveCard } from './CurveCard';
import { CurveDetail } from './CurveDetail';
import type { CurveViewOptions } from './CurveViewOptions';

export function createCurveView(options: CurveViewOptions): QuickView {
  return {
    id: options.curve.id,
    icon: options.icon,
    region: 'worldwide',
    Card: (props) => <CurveCard {...options} {...props} />,
    Detail: (props) => <CurveDetail {...options} {...props} />,
  };
}
