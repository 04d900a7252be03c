import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DestinationProvider } from './src/contexts/DestinationContext';
import { DeviceContext } from './src/contexts/DeviceContext';
import { ServicesContext } from './src/contexts/ServicesContext';
import type { Device } from './src/device/device';
import { useStore } from './src/hooks/useStore';
import { RootNavigator } from './src/navigation/RootNavigator';
import { Services } from './src/services/services';
import { fonts } from './src/styles/fonts';

export interface AppProps {
  device: Device;
  serverUrl: string;
}

export function App({ device, serverUrl }: AppProps) {
  const [services] = useState(() => new Services(device, serverUrl));
  const session = useStore(services.session);
  const [fontsLoaded, fontError] = useFonts(fonts);

  useEffect(() => services.start(), [services]);

  // The splash screen stays until something is drawn.
  if (session === undefined || !(fontsLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <ServicesContext value={services}>
            <DestinationProvider>
              <StatusBar style="dark" />
              <RootNavigator session={session} />
            </DestinationProvider>
          </ServicesContext>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
