import Gauge from 'lucide-react-native/icons/gauge';

import { createCurveView } from '../curves/createCurveView';
import { Barometer } from './Barometer';
import { pressureCurve } from './pressureCurve';

export const pressureView = createCurveView({ curve: pressureCurve, icon: Gauge, Picture: Barometer });
