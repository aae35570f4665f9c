import type { ViewStyle } from 'react-native';
import type { Region } from '@/engine/layout/geometry';

/** The style that puts a view on a region of the page. */
export const placed = ({ x, y, width, height }: Region): ViewStyle => ({
  position: 'absolute',
  left: x,
  top: y,
  width,
  height,
});
