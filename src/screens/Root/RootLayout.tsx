import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { LocalizerProvider } from '../../components/LocalizerProvider/LocalizerProvider';
import { useIsAppReady } from '../../hooks/useIsAppReady';
import { useQueryManagers } from '../../hooks/useQueryManagers';
import { createQueryClient } from '../../services/query/createQueryClient';
import { useServices } from '../../services/ServicesContext';
import { RootStack } from './RootStack';
import { styles } from './RootLayout.styles';

export function RootLayout() {
  const { ActionSheetHost } = useServices().components;
  const [queryClient] = useState(createQueryClient);
  const isReady = useIsAppReady();
  useQueryManagers();

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <QueryClientProvider client={queryClient}>
        <LocalizerProvider>
          {isReady && (
            <ActionSheetHost>
              <RootStack />
            </ActionSheetHost>
          )}
        </LocalizerProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
