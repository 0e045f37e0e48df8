import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { colors, size } from '@/constants/theme';
import { AccentProvider } from '../base/Accent';
import { CrashBoundary } from '../feedback/CrashBoundary';
import { GestureRoot } from './GestureRoot';
import { useFocusedInputInView } from '../layout/keyboard';
import { LayerHost } from '../overlays/Layers';
import { ToastHost } from '../feedback/ToastHost';
import { useAppFonts } from './useAppFonts';

/**
 * Everything that the kit needs around it. Providers that sheets and dialogs use belong outside, and so does
 * whatever must keep running after a crash.
 */
export function AppFrame({ role, children }) {
  const ready = useAppFonts();
  useFocusedInputInView();
  return (
    <GestureRoot style={styles.desk}>
      <StatusBar style="dark" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AccentProvider role={role}>
          <View role="main" style={styles.column}>
            <CrashBoundary>
              <ToastHost>{ready ? <LayerHost>{children}</LayerHost> : null}</ToastHost>
            </CrashBoundary>
          </View>
        </AccentProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, backgroundColor: colors.desk },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
});
