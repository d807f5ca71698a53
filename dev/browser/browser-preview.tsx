import { App } from '@/app/app';
import { useEffect, useState } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { createBrowserEnvironment, type BrowserEnvironment } from './browser-services';
import { SimulatorPanel } from './simulator-panel';

const MAX_PHONE_WIDTH = 430;
const MIN_WIDTH_FOR_PANEL = 980;

/** Runs the app at a phone's width. A wide window also gets the sensor and scenario controls. */
export function BrowserPreview() {
  const { width } = useWindowDimensions();
  const [environment, setEnvironment] = useState<BrowserEnvironment | Error | null>(null);

  useEffect(() => {
    createBrowserEnvironment().then((created) => {
      // Lets browser tests and the console move the simulated phone.
      Object.assign(window, { simulator: created.simulator });
      setEnvironment(created);
    }, setEnvironment);
  }, []);

  if (!environment) return null;
  if (environment instanceof Error) return <Text>{environment.message}</Text>;
  return (
    <View style={[styles.page, width > MAX_PHONE_WIDTH && styles.backdrop]}>
      <View style={styles.phone}>
        <App services={environment.services} />
      </View>
      {width >= MIN_WIDTH_FOR_PANEL && (
        <SimulatorPanel simulator={environment.simulator} scenarioName={environment.scenarioName} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center' },
  backdrop: { backgroundColor: '#CFCBBE' },
  phone: { flex: 1, width: '100%', maxWidth: MAX_PHONE_WIDTH, overflow: 'hidden' },
});
