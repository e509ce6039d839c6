import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_MS = 300;

/** Swallows the second half of a double tap, which would land on what the first half brought up. Give it a new key to raise it again. */
export function TapShield(): ReactElement | null {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp ? <View collapsable={false} testID="tap-shield" style={StyleSheet.absoluteFill} /> : null;
}
