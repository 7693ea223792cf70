import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl/SegmentedControl';
import { TEMPERATURE_UNITS, WIND_UNITS } from '../../domain/units';
import { useLocalizer } from '../../hooks/useLocalizer';
import { updateSettings } from '../../store/settingsStore';
import { styles } from './UnitGroup.styles';

const SEGMENT_WIDTH = 62;

function UnitRow<Unit>(props: ComponentProps<typeof SegmentedControl<Unit>>) {
  return (
    <View style={styles.row}>
      <AppText weight="medium">{props.label}</AppText>
      <View style={[styles.control, { minWidth: props.options.length * SEGMENT_WIDTH }]}>
        <SegmentedControl {...props} />
      </View>
    </View>
  );
}

export function UnitGroup() {
  const { translate, units } = useLocalizer();
  return (
    <RowGroup title={translate('settings.units')}>
      <UnitRow
        label={translate('settings.temperature')}
        options={TEMPERATURE_UNITS.map((value) => ({
          value,
          label: translate(`units.temperature.${value}`),
        }))}
        selectedValue={units.temperature}
        onSelect={(temperature) => updateSettings({ units: { ...units, temperature } })}
      />
      <UnitRow
        label={translate('settings.wind')}
        options={WIND_UNITS.map((value) => ({ value, label: translate(`units.wind.${value}`) }))}
        selectedValue={units.wind}
        onSelect={(wind) => updateSettings({ units: { ...units, wind } })}
      />
    </RowGroup>
  );
}
