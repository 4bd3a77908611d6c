import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { layoutStyles } from './src/components/common/layoutStyles';
import { CrashFallback } from './src/components/layout/CrashFallback';
import { Toast } from './src/components/layout/Toast';
import { darkTheme, lightTheme } from './src/config/theme';
import { useAppStart } from './src/hooks/useAppStart';
import { useI18n } from './src/hooks/useI18n';
import { ServicesContext } from './src/hooks/useServices';
import { useToast } from './src/hooks/useToast';
import { StackNavigator } from './src/navigation/StackNavigator';
import { createStore } from './src/store/store';

/** @param {{services: import('./src/services/deviceServices').Services}} props */
export default function App({ services }) {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <ThemedApp />
      </StoreProvider>
    </ServicesContext>
  );
}

function ThemedApp() {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const i18n = useI18n();
  const isStarted = useAppStart();
  return (
    <GestureHandlerRootView
      style={[layoutStyles.fill, { backgroundColor: theme.colors.background }]}
    >
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <PaperProvider theme={theme}>
            <StatusBar
              barStyle={theme.dark ? 'light-content' : 'dark-content'}
            />
            <ErrorBoundary FallbackComponent={CrashFallback}>
              {isStarted && <StackNavigator />}
              <CurrentToast />
            </ErrorBoundary>
          </PaperProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function CurrentToast() {
  const { toast, runUndoAction, hideToast } = useToast();
  return (
    toast && (
      <Toast
        key={toast.id}
        name={toast.name}
        onUndo={toast.undoAction ? runUndoAction : undefined}
        onHidden={hideToast}
      />
    )
  );
}
