import { RowGroup } from '../../components/RowGroup/RowGroup';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import type { QuickViewId } from '../../domain/quickViewIds';
import type { Region } from '../../domain/region';
import { useLocalizer } from '../../hooks/useLocalizer';
import { QUICK_VIEWS } from '../../quickViews/registry';
import { updateSettings, useSettingsStore } from '../../store/settingsStore';
import { colors } from '../../styles/tokens';
import { SwitchRow } from './SwitchRow';

function RegionGroup({ region }: { region: Region }) {
  const { translate } = useLocalizer();
  const disabledIds = useSettingsStore((settings) => settings.disabledQuickViews);
  const views = QUICK_VIEWS.filter((view) => view.region === region);
  const enabledCount = views.filter((view) => !disabledIds.includes(view.id)).length;
  const isWorldwide = region === 'worldwide';

  function setViewEnabled(viewId: QuickViewId, isEnabled: boolean) {
    const otherIds = disabledIds.filter((id) => id !== viewId);
    updateSettings({ disabledQuickViews: isEnabled ? otherIds : [...otherIds, viewId] });
  }

  return (
    <RowGroup title={translate(isWorldwide ? 'settings.worldwide' : `quickView.regionNote.${region}`)}>
      {views.map(({ id, icon: Icon }) => (
        <SwitchRow
          key={id}
          leading={<Icon size={20} color={colors.link} />}
          title={translate(`${id}.title`)}
          isOn={!disabledIds.includes(id)}
          keepOnReason={isWorldwide && enabledCount === 1 ? translate('settings.lastQuickView') : undefined}
          onChange={(isOn) => setViewEnabled(id, isOn)}
        />
      ))}
    </RowGroup>
  );
}

export function QuickViewsScreen() {
  const { translate } = useLocalizer();
  return (
    <Screen title={translate('settings.quickViews')} subtitle={translate('settings.quickViewsHint')}>
      <ScrollContent>
        <RegionGroup region="worldwide" />
        <RegionGroup region="finland" />
        <RegionGroup region="nordicBaltic" />
      </ScrollContent>
    </Screen>
  );
}
