import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { GRADIENTS } from '@/styles/theme';

/** The emerald gradient behind a main action. Its parent clips it to shape. */
export default function AccentFill() {
  return (
    <LinearGradient colors={GRADIENTS.accent} start={[0, 0]} end={[1, 1]} style={StyleSheet.absoluteFill} />
  );
}
