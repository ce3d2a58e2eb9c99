import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '../lib/theme';

export type MascotMood = 'happy' | 'thinking' | 'sorry';

const MOUTHS: Record<MascotMood, string> = {
  happy: 'M26 40q5 6 10 0',
  thinking: 'M28 42h7',
  sorry: 'M27 43q4-4 8 0',
};

/** The tutor's character: a sheet of graph paper with a pencil. */
export function Mascot({ size = 72, mood = 'happy' }: { size?: number; mood?: MascotMood }): ReactElement {
  const gaze = mood === 'thinking' ? -1.5 : 0;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path
          d="M24 54v7h-4M38 54v7h4"
          fill="none"
          stroke={colors.strong}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path
          d="M18 5h23l12 12v28a10 10 0 0 1-10 10H18A10 10 0 0 1 8 45V15A10 10 0 0 1 18 5z"
          fill={colors.card}
        />
        <Path
          d="M19 6v48M30.5 6v48M42 17v37M9 17h32M9 29.5h43M9 42h43"
          stroke={colors.tint}
          strokeWidth={1.6}
        />
        <Path d="M41 5v7a5 5 0 0 0 5 5h7z" fill={colors.highlight} />
        <Path
          d="M18 5h23l12 12v28a10 10 0 0 1-10 10H18A10 10 0 0 1 8 45V15A10 10 0 0 1 18 5zM41 5v7a5 5 0 0 0 5 5h7"
          fill="none"
          stroke={colors.strong}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Circle cx={22 - gaze} cy={32 + gaze} r={3} fill={colors.text} />
        <Circle cx={40 - gaze} cy={32 + gaze} r={3} fill={colors.text} />
        <Circle cx={17} cy={39} r={2.8} fill={colors.wrongFill} />
        <Circle cx={45} cy={39} r={2.8} fill={colors.wrongFill} />
        <Path d={MOUTHS[mood]} fill="none" stroke={colors.text} strokeWidth={2.4} strokeLinecap="round" />
        <Rect x={52} y={30} width={7} height={21} rx={2} fill={colors.accent} transform="rotate(18 55 44)" />
        <Path d="M52 51h7l-3.5 7z" fill={colors.text} transform="rotate(18 55 44)" />
      </Svg>
    </View>
  );
}
