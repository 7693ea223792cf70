import { View } from 'react-native';

import { RowGroup } from '../../components/RowGroup/RowGroup';
import { SortableList } from '../../components/SortableList/SortableList';
import type { SectionId } from '../../domain/settings';
import { useLocalizer } from '../../hooks/useLocalizer';
import { updateSettings, useSettingsStore } from '../../store/settingsStore';
import { styles } from './SectionGroup.styles';
import { SwitchRow } from './SwitchRow';

export function SectionGroup() {
  const { translate } = useLocalizer();
  const sectionOrder = useSettingsStore((settings) => settings.sectionOrder);
  const hiddenSections = useSettingsStore((settings) => settings.hiddenSections);

  function setSectionVisible(sectionId: SectionId, isVisible: boolean) {
    const otherIds = hiddenSections.filter((id) => id !== sectionId);
    updateSettings({ hiddenSections: isVisible ? otherIds : [...otherIds, sectionId] });
  }

  return (
    <RowGroup title={translate('settings.sections')}>
      <View style={styles.list}>
        <SortableList
          items={sectionOrder}
          getKey={(sectionId) => sectionId}
          getHandleLabel={(sectionId) =>
            translate('settings.reorder', { section: translate(`settings.section.${sectionId}`) })
          }
          onReorder={(newOrder) => updateSettings({ sectionOrder: newOrder })}
          renderItem={(sectionId, handle, index) => (
            <View style={styles.item}>
              {index > 0 && <View style={styles.divider} />}
              <SwitchRow
                leading={<View style={styles.handle}>{handle}</View>}
                title={translate(`settings.section.${sectionId}`)}
                isOn={!hiddenSections.includes(sectionId)}
                onChange={(isOn) => setSectionVisible(sectionId, isOn)}
              />
            </View>
          )}
        />
      </View>
    </RowGroup>
  );
}
