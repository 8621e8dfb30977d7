import { useWindowDimensions } from 'react-native';

export const SCREEN_MARGIN = 20;
export const CARD_RADIUS = 20;
export const CARD_GAP = 12;
export const MIN_TARGET_SIZE = 48;

const DESIGN_WIDTH = 390;
const MIN_REGULAR_HEIGHT = 700;

/** `widthScale` shrinks large figures on phones narrower than the design. */
export function useScreenSize() {
  const { width, height } = useWindowDimensions();
  return { widthScale: Math.min(1, width / DESIGN_WIDTH), isShort: height < MIN_REGULAR_HEIGHT };
}
