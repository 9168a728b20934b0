import { themes } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import {
  type MemoryServer,
  SERVER_MODES,
  type ServerMode,
} from '../memoryServer';

const MODE_LABELS: Record<ServerMode, string> = {
  normal: 'Normal',
  slow: 'Slow',
  offline: 'Offline',
  removed: '403',
};

/** A bar below the app that switches the in-memory server's failure mode. */
export function ServerModeControl({
  server,
}: {
  server: MemoryServer;
}): ReactNode {
  const [selectedMode, setSelectedMode] = useState(() => server.getMode());

  function selectMode(mode: ServerMode): void {
    server.setMode(mode);
    setSelectedMode(mode);
  }

  return (
    <View role="radiogroup" aria-label="Server mode" style={styles.bar}>
      <Text style={styles.label}>Server</Text>
      {SERVER_MODES.map((mode) => (
        <Pressable
          key={mode}
          role="radio"
          aria-checked={mode === selectedMode}
          style={mode === selectedMode && styles.selectedMode}
          onPress={() => selectMode(mode)}
        >
          <Text style={styles.label}>{MODE_LABELS[mode]}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const { colors, spacing } = themes.dark;

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingBottom: initialWindowMetrics?.insets.bottom,
    backgroundColor: colors.page,
  },
  label: { padding: spacing.md, color: colors.text },
  selectedMode: { backgroundColor: colors.tint },
});
