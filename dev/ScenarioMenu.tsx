import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../src/components/AppText/AppText';
import { colors, radius, spacing } from '../src/styles/tokens';
import { SCENARIOS, type Scenario } from './scenarios';

/** A bar under the app, so that it covers no content. */
export function ScenarioMenu({
  scenario,
  onSelect,
}: {
  scenario: Scenario;
  onSelect: (scenario: Scenario) => void;
}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SafeAreaView edges={['bottom']} style={styles.bar}>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      >
        <AppText variant="micro" color={colors.textSecondary} align="center">
          Sample data: {scenario}
        </AppText>
      </Pressable>
      {isOpen && (
        <View style={styles.options}>
          {SCENARIOS.map((name) => (
            <Pressable
              key={name}
              role="button"
              style={[styles.option, name === scenario && styles.selectedOption]}
              onPress={() => {
                setIsOpen(false);
                onSelect(name);
              }}
            >
              <AppText variant="caption">{name}</AppText>
            </Pressable>
          ))}
        </View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: '#0A0924' },
  toggle: { padding: 6 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.sm },
  option: { padding: spacing.md, borderRadius: radius.inset, backgroundColor: colors.surface },
  selectedOption: { backgroundColor: colors.accent },
});
