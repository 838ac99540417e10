import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 250;

/** Covers a new question for a moment, so that a shaky double tap cannot answer it unseen. */
export function TapShield() {
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    up && <View collapsable={false} style={[StyleSheet.absoluteFill, styles.shield]} />
  );
}

const styles = StyleSheet.create({
  // Android's gesture handler reaches through a view with no background, or a clear one.
  shield: { backgroundColor: '#80808001' },
});
