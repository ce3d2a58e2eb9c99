import { boundsOfStrokes, POINT_STRIDE, type Point, type Stroke } from '@whiteboard/ink';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { TapArea } from '../../../components/TapArea';
import { colors } from '../../../lib/theme';

const SIZES = {
  small: { pointsPerUnit: 0.65, tallest: 56 },
  large: { pointsPerUnit: 0.95, tallest: 96 },
};

function pathData({ points }: Stroke): string {
  let data = `M${points[0]} ${points[1]}`;
  for (let i = 0; i < points.length; i += POINT_STRIDE) data += `L${points[i]} ${points[i + 1]}`;
  return data;
}

interface Props {
  line: number;
  strokes: readonly Stroke[];
  size?: keyof typeof SIZES;
  /** Those of the strokes that stand out, while the rest fade. */
  picked?: readonly Stroke[];
  /** In page units. */
  onTap?: (point: Point) => void;
}

/** One line's own strokes. A crop of the picture would take in parts of its neighbours. */
export const InkPicture = memo(function InkPicture({
  line,
  strokes,
  size = 'small',
  picked,
  onTap,
}: Props): ReactElement | null {
  const { t } = useTranslation('tutor');
  const box = boundsOfStrokes(strokes);
  if (!box) return null;
  const { pointsPerUnit, tallest } = SIZES[size];
  const width = box.width * Math.min(pointsPerUnit, tallest / box.height);
  return (
    <TapArea
      style={{ width, maxWidth: '100%', aspectRatio: box.width / box.height }}
      onTap={onTap && (({ x, y }) => onTap({ x: box.x + x * box.width, y: box.y + y * box.height }))}
    >
      <View accessible role="img" aria-label={t('handwriting', { line })} style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}>
          {strokes.map((stroke) => (
            <Path
              key={stroke.id}
              d={pathData(stroke)}
              fill="none"
              stroke={picked ? colors[picked.includes(stroke) ? 'strong' : 'muted'] : stroke.color}
              strokeWidth={stroke.width}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
    </TapArea>
  );
});
