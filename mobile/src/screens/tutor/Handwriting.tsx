import { boundsOfStrokes, POINT_STRIDE, type Stroke } from '@whiteboard/ink';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const HEIGHT = { least: 16, most: 56 };
const POINTS_PER_UNIT = 0.65;

function pathData({ points }: Stroke): string {
  let data = `M${points[0]} ${points[1]}`;
  for (let i = 0; i < points.length; i += POINT_STRIDE) data += `L${points[i]} ${points[i + 1]}`;
  return data;
}

/** One line's own strokes. A crop of the picture would take in parts of its neighbours. */
export const Handwriting = memo(function Handwriting(props: {
  line: number;
  strokes: readonly Stroke[];
}): ReactElement | null {
  const { t } = useTranslation('tutor');
  const box = boundsOfStrokes(props.strokes);
  if (!box) return null;
  const height = Math.max(HEIGHT.least, Math.min(HEIGHT.most, box.height * POINTS_PER_UNIT));
  const width = box.width * Math.min(POINTS_PER_UNIT, height / box.height);
  return (
    <View
      accessible
      role="img"
      aria-label={t('handwriting', { line: props.line })}
      style={{ width, height, maxWidth: '100%' }}
    >
      <Svg width="100%" height="100%" viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}>
        {props.strokes.map((stroke) => (
          <Path
            key={stroke.id}
            d={pathData(stroke)}
            fill="none"
            stroke={stroke.color}
            strokeWidth={stroke.width}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
});
