import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { AppText } from '../../components/AppText/AppText';
import { Row } from '../../components/Row/Row';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useIsStackedLayout } from '../../hooks/useScaledWidth';
import { getEnabledViews } from '../../quickViews/availableViews';
import { useSettingsStore } from '../../store/settingsStore';
import { colors } from '../../styles/tokens';
import { useWidgetPlace } from '../../widgets/useWidgetTimeline';
import { styles } from './LinkGroup.styles';

interface LinkRowProps {
  icon: LucideIcon;
  title: string;
  value?: string;
  href: Href;
}

function LinkRow({ icon: Icon, title, value, href }: LinkRowProps) {
  const isStacked = useIsStackedLayout();
  return (
    <Row
      leading={<Icon size={20} color={colors.link} />}
      title={title}
      subtitle={isStacked ? value : undefined}
      trailing={
        <>
          {!isStacked && value !== undefined && (
            <AppText variant="caption" color={colors.textSecondary} numberOfLines={1} style={styles.value}>
              {value}
            </AppText>
          )}
          <ChevronRight size={18} color={colors.textSecondary} />
        </>
      }
      onPress={() => router.navigate(href)}
    />
  );
}

export function LinkGroup() {
  const { translate } = useLocalizer();
  const { disabledQuickViews, language } = useSettingsStore();
  const widgetPlace = useWidgetPlace();
  return (
    <RowGroup>
      <LinkRow
        icon={LayoutGrid}
        title={translate('settings.quickViews')}
        value={translate('settings.enabledCount', { value: getEnabledViews(disabledQuickViews).length })}
        href="/settings/quick-views"
      />
      <LinkRow
        icon={Smartphone}
        title={translate('widgets.title')}
        value={widgetPlace?.name}
        href="/settings/widget"
      />
      <LinkRow
        icon={Languages}
        title={translate('settings.language')}
        value={translate(`settings.languageName.${language}`)}
        href="/settings/language"
      />
      <LinkRow icon={Info} title={translate('about.title')} href="/settings/about" />
    </RowGroup>
  );
}
