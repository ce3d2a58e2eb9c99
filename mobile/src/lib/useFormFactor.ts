import { useWindowDimensions } from 'react-native';
import { textScale } from './textScale';
import { space } from './theme';

export interface FormFactor {
  width: number;
  height: number;
  isTablet: boolean;
  /** There is room for a side card next to the main content. */
  isWide: boolean;
  /** How much the user has enlarged text. */
  textZoom: number;
  gutter: number;
}

export function useFormFactor(): FormFactor {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = width >= 700 && height >= 500;
  return {
    width,
    height,
    isTablet,
    isWide: isTablet && width >= 900,
    textZoom: fontScale * textScale,
    gutter: isTablet ? space.xxl : space.lg,
  };
}
