import Wind from 'lucide-react-native/icons/wind';

import { createCurveView } from '../curves/createCurveView';
import { WindCompass } from './WindCompass';
import { windCurve } from './windCurve';

export const windView = createCurveView({ curve: windCurve, icon: Wind, Picture: WindCompass });
