import { useReactQueryDevTools } from '@dev-plugins/react-query';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, Text, View } from 'react-native';

import type { DevServices } from './dev-services';

const MEDIA_STORE_MODES = ['normal', 'slow', 'failing', 'refusing'] as const;
const PANEL_COLOR = '#2C2C2E';

interface DevOverlayProps {
  services: DevServices;
}

function FaultPanel({ services: { airplaneMode, mediaStore } }: DevOverlayProps): ReactNode {
  const [isAirplaneModeEnabled, setIsAirplaneModeEnabled] = useState(airplaneMode.isEnabled);
  const [selectedMode, setSelectedMode] = useState(mediaStore.getMode);

  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <Text style={styles.label}>Airplane mode</Text>
        <Switch
          aria-label="Airplane mode"
          value={isAirplaneModeEnabled}
          onValueChange={(isEnabled) => {
            airplaneMode.setEnabled(isEnabled);
            setIsAirplaneModeEnabled(isEnabled);
          }}
        />
      </View>
      {MEDIA_STORE_MODES.map((mode) => (
        <Pressable
          key={mode}
          role="radio"
          aria-checked={mode === selectedMode}
          onPress={() => {
            mediaStore.setMode(mode);
            setSelectedMode(mode);
          }}
          style={styles.row}
        >
          <Text style={styles.label}>Media store: {mode}</Text>
          {mode === selectedMode && <Text style={styles.label}>✓</Text>}
        </Pressable>
      ))}
    </View>
  );
}

/** Connects the react-query inspector, and shows a handle that opens the fault controls. */
export function DevOverlay({ services }: DevOverlayProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  useReactQueryDevTools(useQueryClient());

  return (
    <View testID="dev-overlay" style={styles.overlay}>
      {isOpen && <FaultPanel services={services} />}
      <Pressable
        role="button"
        aria-label="Fault controls"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handleTarget}
      >
        <View style={styles.handle} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: '45%', right: 0, flexDirection: 'row' },
  handleTarget: { width: 16, height: 64, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 5, height: 44, borderRadius: 3, backgroundColor: '#8E8E9380' },
  panel: { width: 240, paddingHorizontal: 16, borderRadius: 16, backgroundColor: PANEL_COLOR },
  row: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  label: { color: '#FFFFFF', fontSize: 15 },
});
