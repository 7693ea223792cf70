import { RowGroup } from '../../components/RowGroup/RowGroup';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { SourceMarker } from '../../components/SourceMarker/SourceMarker';
import { SOURCE_IDS, type SourceId } from '../../domain/forecast';
import { useLocalizer } from '../../hooks/useLocalizer';
import { updateSettings, useSettingsStore } from '../../store/settingsStore';
import { LinkGroup } from './LinkGroup';
import { SectionGroup } from './SectionGroup';
import { SwitchRow } from './SwitchRow';
import { UnitGroup } from './UnitGroup';

function SourceGroup() {
  const { translate } = useLocalizer();
  const enabledIds = useSettingsStore((settings) => settings.consensusSources);

  function setSourceEnabled(sourceId: SourceId, isEnabled: boolean) {
    updateSettings({
      consensusSources: SOURCE_IDS.filter((id) => (id === sourceId ? isEnabled : enabledIds.includes(id))),
    });
  }

  return (
    <RowGroup title={translate('settings.sources')}>
      {SOURCE_IDS.map((sourceId) => (
        <SwitchRow
          key={sourceId}
          leading={<SourceMarker sourceId={sourceId} />}
          title={translate(`weather.source.${sourceId}`)}
          subtitle={translate(`settings.sourceName.${sourceId}`)}
          isOn={enabledIds.includes(sourceId)}
          keepOnReason={enabledIds.length === 1 ? translate('settings.lastSource') : undefined}
          onChange={(isOn) => setSourceEnabled(sourceId, isOn)}
        />
      ))}
    </RowGroup>
  );
}

export function SettingsScreen() {
  const { translate } = useLocalizer();
  return (
    <Screen title={translate('settings.title')}>
      <ScrollContent>
        <UnitGroup />
        <SourceGroup />
        <SectionGroup />
        <LinkGroup />
      </ScrollContent>
    </Screen>
  );
}
