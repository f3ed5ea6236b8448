import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { LIGHT_PALETTE } from '@/theme';

/** A strip below the app, so that it covers nothing. It needs none of the app's providers. */
export function SampleDataLabel(): ReactNode {
  return (
    <View role="note" style={styles.strip}>
      <Text maxFontSizeMultiplier={1.3} style={styles.text}>
        Beispieldaten
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignItems: 'center',
    paddingBottom: initialWindowMetrics?.insets.bottom,
    backgroundColor: LIGHT_PALETTE.accent,
  },
  text: {
    color: LIGHT_PALETTE.onAccent,
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.4,
  },
});
