import Eye from 'lucide-react-native/icons/eye';
import { Line } from 'react-native-svg';

import { colors } from '../../styles/tokens';
import { createCurveView } from '../curves/createCurveView';
import type { CurvePictureProps } from '../curves/CurveViewOptions';
import { PictureDisc } from '../curves/PictureDisc';
import { FOG_LIMIT_M, VISIBILITY_CLASSES, visibilityCurve } from './visibilityCurve';

/** One line for each class, receding into the distance and lit as far as one can see. */
function DistancePicture({ value, size }: CurvePictureProps) {
  const litColor = value < FOG_LIMIT_M ? colors.warning : colors.consensus;
  return (
    <PictureDisc size={size}>
      {VISIBILITY_CLASSES.map(({ minimumM }, classIndex) => {
        const halfWidth = 27 - 5.5 * classIndex;
        const y = 20 - 11.5 * classIndex;
        return (
          <Line
            key={minimumM}
            x1={-halfWidth}
            x2={halfWidth}
            y1={y}
            y2={y}
            stroke={value >= minimumM ? litColor : colors.outline}
            strokeWidth={6 - 0.6 * classIndex}
            strokeLinecap="round"
          />
        );
      })}
    </PictureDisc>
  );
}

export const visibilityView = createCurveView({
  curve: visibilityCurve,
  icon: Eye,
  Picture: DistancePicture,
});
