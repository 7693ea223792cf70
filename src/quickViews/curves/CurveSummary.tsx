import { memo } from 'react';

import { AppText } from '../../components/AppText/AppText';
import { Row } from '../../components/Row/Row';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import type { Curve, CurveContext } from './Curve';
import { styles } from './CurveSummary.styles';

interface CurveSummaryProps {
  curve: Curve;
  context: CurveContext;
}

/** The sentence and the facts of the whole range. Memoized: they do not depend on the cursor. */
export const CurveSummary = memo(function CurveSummary({ curve, context }: CurveSummaryProps) {
  return (
    <RowGroup title={context.localizer.translate(`curves.summaryTitle.${context.range}`)}>
      <AppText variant="label" style={styles.sentence}>
        {curve.describeRange(context)}
      </AppText>
      {curve.listFacts(context).map(({ title, subtitle, quantity }) => (
        <Row
          key={title + subtitle}
          title={title}
          subtitle={subtitle}
          trailing={quantity && <AppText weight="bold">{quantity.text}</AppText>}
          spokenLabel={[title, subtitle, quantity?.spokenText].filter(Boolean).join(', ')}
        />
      ))}
    </RowGroup>
  );
});
