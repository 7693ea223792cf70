import { colors } from '../../styles/tokens';
import { AppText, type AppTextProps } from '../AppText/AppText';

/** A label's position is fixed by the data, so it scales little; screen readers get the chart's sentence. */
const MAX_LABEL_SCALE = 1.2;

export function ChartLabel({
  isEmphasized = false,
  ...textProps
}: AppTextProps & { isEmphasized?: boolean }) {
  return (
    <AppText
      variant="micro"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      weight={isEmphasized ? 'bold' : 'regular'}
      color={isEmphasized ? colors.text : colors.textSecondary}
      {...textProps}
    />
  );
}
