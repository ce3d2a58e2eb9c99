import type { ColorName, TextVariant } from '../../lib/theme';

export interface Look {
  variant?: TextVariant;
  color?: ColorName;
}
