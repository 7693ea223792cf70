import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

import type { CurveSample } from '../../components/HourlyCurve/curveSamples';
import type { Curve, CurveContext } from './Curve';

export interface CurvePictureProps {
  /** The consensus of `sample`. */
  value: number;
  sample: CurveSample;
  context: CurveContext;
  size: number;
}

/** A curve's rules and the components that only it has. */
export interface CurveViewOptions {
  curve: Curve;
  icon: LucideIcon;
  /** Illustrates the selected sample in the detail's hero. */
  Picture: ComponentType<CurvePictureProps>;
  /** A further card of the detail, about the whole range. */
  RangeSection?: ComponentType<{ context: CurveContext }>;
}
