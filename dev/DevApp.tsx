import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../src/App';
import type { PlatformComponents } from '../src/services/interfaces/PlatformComponents';
import type { Services } from '../src/services/Services';
import { colors } from '../src/styles/tokens';
import { createFakeServices } from './createFakeServices';
import { prepareStorage } from './prepareStorage';
import { ScenarioMenu } from './ScenarioMenu';
import type { Scenario } from './scenarios';

interface DevAppProps {
  components: PlatformComponents;
  initialScenario: Scenario;
  isMenuHidden?: boolean;
}

/** The app on fakes. Selecting a scenario restarts it. */
export function DevApp({ components, initialScenario, isMenuHidden = false }: DevAppProps) {
  const [scenario, setScenario] = useState(initialScenario);
  const [prepared, setPrepared] = useState<{ scenario: Scenario; services: Services }>();

  useEffect(() => {
    void prepareStorage(scenario).then(() =>
      setPrepared({ scenario, services: createFakeServices(scenario, components) }),
    );
  }, [scenario, components]);

  return (
    <SafeAreaProvider style={styles.container}>
      <View style={styles.container}>
        {prepared?.scenario === scenario && <App services={prepared.services} />}
      </View>
      {!isMenuHidden && <ScenarioMenu scenario={scenario} onSelect={setScenario} />}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, backgroundColor: colors.background } });
