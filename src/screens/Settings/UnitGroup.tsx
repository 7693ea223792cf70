import { View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { TEMPERATURE_UNITS, WIND_UNITS } from '../../domain/units';
import { useLocalizer } from '../../hooks/useLocalizer';
import { updateSettings } from '../../store/settingsStore';
import { styles } from './UnitGroup.styles';

export function UnitGroup() {
  const { translate, units } = useLocalizer();
  return (
    <RowGroup title={translate('settings.units')}>
      <View style={styles.row}>
        <AppText weight="medium">{translate('settings.temperature')}</AppText>
        <View style={styles.temperatureControl}>
          <SegmentedControl
            label={translate('settings.temperature')}
            options={TEMPERATURE_UNITS.map((value) => ({
              value,
              label: translate(`units.temperature.${value}`),
            }))}
            selectedValue={units.temperature}
            onSelect={(temperature) => updateSettings({ units: { ...units, temperature } })}
          />
        </View>
      </View>
      <View style={styles.row}>
        <AppText weight="medium">{translate('settings.wind')}</AppText>
        <View style={styles.windControl}>
          <SegmentedControl
            label={translate('settings.wind')}
            options={WIND_UNITS.map((value) => ({ value, label: translate(`units.wind.${value}`) }))}
            selectedValue={units.wind}
            onSelect={(wind) => updateSettings({ units: { ...units, wind } })}
          />
        </View>
      </View>
    </RowGroup>
  );
}
