import '../global.css';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RootNavigator } from '@/components/shell/RootNavigator';
import { SessionLoader } from '@/components/shell/SessionLoader';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      <SessionLoader>
        <RootNavigator />
      </SessionLoader>
    </GestureHandlerRootView>
  );
}
