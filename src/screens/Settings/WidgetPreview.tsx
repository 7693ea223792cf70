import ClockAlert from 'lucide-react-native/icons/clock-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';

import { AgreementBadge } from '../../components/AgreementBadge/AgreementBadge';
import { AgreementBars } from '../../components/AgreementBars/AgreementBars';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { Skeleton } from '../../components/Skeleton/Skeleton';
import { WeatherSymbolImage } from '../../components/WeatherSymbolImage/WeatherSymbolImage';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useIsStackedLayout, useTextScale } from '../../hooks/useScaledWidth';
import { colors, radius } from '../../styles/tokens';
import type { ForecastEntry, TimelineEntry, WidgetHour } from '../../widgets/TimelineEntry';
import { styles, WIDGET_HEIGHT } from './WidgetPreview.styles';

interface ContentProps {
  entry: ForecastEntry;
  showsHourName: boolean;
}

function HourSymbol({ hour, size }: { hour: WidgetHour; size: number }) {
  return <WeatherSymbolImage symbol={hour.symbol} isDaylight={hour.isDaylight} size={size} />;
}

function StatusLine({ entry, showsHourName, staleColor }: ContentProps & { staleColor: string }) {
  const { hourName, updateLabel, isStale } = entry;
  return (
    <AppText
      variant="micro"
      weight={isStale ? 'bold' : 'regular'}
      color={isStale ? staleColor : colors.textOnGradient}
    >
      {showsHourName ? `${hourName}\n${updateLabel}` : updateLabel}
    </AppText>
  );
}

function SmallContent(props: ContentProps) {
  const { title, currentHour, shortAgreementLabel } = props.entry;
  return (
    <>
      <View style={styles.header}>
        <AppText variant="caption" weight="bold" numberOfLines={1} style={styles.shrinking}>
          {title}
        </AppText>
        <HourSymbol hour={currentHour} size={32} />
      </View>
      <AppText variant="hero">{currentHour.temperature}</AppText>
      <View style={styles.badge}>
        <AgreementBadge agreement={currentHour.agreement} label={shortAgreementLabel} />
      </View>
      <StatusLine {...props} staleColor={colors.warning} />
    </>
  );
}

function MediumContent(props: ContentProps) {
  const { title, currentHour, nextHours, agreementLabel } = props.entry;
  const isStacked = useIsStackedLayout();
  return (
    <>
      <View style={[styles.header, isStacked && styles.wrapping]}>
        <View style={styles.shrinking}>
          <AppText variant="label" weight="bold">
            {title} {currentHour.temperature}
          </AppText>
          <StatusLine {...props} staleColor={colors.text} />
        </View>
        <AgreementBadge agreement={currentHour.agreement} label={agreementLabel} />
      </View>
      <View style={styles.hours}>
        {nextHours.map((hour, hourIndex) => (
          <View key={hourIndex} accessible aria-label={hour.spokenLabel} style={styles.hour}>
            <AppText variant="footnote" color={colors.textOnGradient} maxFontSizeMultiplier={1.2}>
              {hour.label}
            </AppText>
            <HourSymbol hour={hour} size={34} />
            <AppText variant="label" weight="bold" maxFontSizeMultiplier={1.2}>
              {hour.temperature}
            </AppText>
            <AgreementBars agreement={hour.agreement} />
          </View>
        ))}
      </View>
    </>
  );
}

function LockScreenPreview({ entry }: { entry: TimelineEntry }) {
  const { translate } = useLocalizer();
  return (
    <View accessible style={styles.lockScreen}>
      <View style={styles.lockScreenDisc}>
        {entry.kind === 'message' ? (
          <RotateCw size={22} color={colors.text} />
        ) : (
          <>
            <HourSymbol hour={entry.currentHour} size={28} />
            <AppText variant="heading" maxFontSizeMultiplier={1}>
              {entry.currentHour.temperature}
            </AppText>
            {entry.isStale && <ClockAlert size={12} color={colors.text} />}
          </>
        )}
      </View>
      <AppText variant="footnote" color={colors.textSecondary} align="center">
        {translate('widgets.lockScreen')}
      </AppText>
    </View>
  );
}

interface WidgetPreviewProps {
  /** undefined while the forecast loads. */
  entry: TimelineEntry | undefined;
  platform: 'ios' | 'android';
}

/** The entry that the widgets show now, drawn with the app's components. */
export function WidgetPreview({ entry, platform }: WidgetPreviewProps) {
  const { translate } = useLocalizer();
  const textScale = useTextScale();
  if (!entry) {
    return (
      <View accessible aria-busy aria-label={translate('common.loading')} style={styles.preview}>
        <Skeleton height={WIDGET_HEIGHT} width={WIDGET_HEIGHT} borderRadius={radius.main} />
        <Skeleton height={WIDGET_HEIGHT} borderRadius={radius.main} />
      </View>
    );
  }

  const renderContent = (Content: typeof SmallContent) =>
    entry.kind === 'forecast' ? (
      <Content entry={entry} showsHourName={platform === 'android'} />
    ) : (
      <View style={styles.message}>
        <AppText variant="label" weight="bold" numberOfLines={1}>
          {entry.title}
        </AppText>
        <AppText variant="caption" color={colors.textOnGradient}>
          {entry.message}
        </AppText>
      </View>
    );

  return (
    <View style={styles.preview}>
      <View style={styles.topRow}>
        <Card
          variant="main"
          accessible
          aria-label={entry.kind === 'forecast' ? entry.spokenLabel : undefined}
          style={[styles.widget, styles.smallWidget, { width: WIDGET_HEIGHT * textScale }]}
        >
          {renderContent(SmallContent)}
        </Card>
        {platform === 'ios' && <LockScreenPreview entry={entry} />}
      </View>
      <Card variant="main" style={styles.widget}>
        {renderContent(MediumContent)}
      </Card>
    </View>
  );
}
