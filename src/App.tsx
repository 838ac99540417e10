import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Problem } from '@/components/common/Problem';
import { Root } from '@/navigation/Root';
import { ThemeProvider } from '@/theme';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  return (
    <Problem
      title="Something went wrong"
      message="Everything that you saved is safe."
      onRetry={resetErrorBoundary}
    />
  );
}

export function App() {
  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider>
        <ThemeProvider>
          <StatusBar barStyle="light-content" />
          <ErrorBoundary FallbackComponent={Crashed}>
            <Root />
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
