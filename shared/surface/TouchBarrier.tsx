import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

/** An invisible view that keeps touches from whatever lies under it. */
export function TouchBarrier({ style, ...rest }: ViewProps) {
  return <View collapsable={false} {...rest} style={[styles.barrier, style]} />;
}

const styles = StyleSheet.create({
  // On Android, gesture-handler lets touches through a view that has no background, or a fully clear one.
  barrier: { backgroundColor: Platform.select({ android: '#00000001' }) },
});
