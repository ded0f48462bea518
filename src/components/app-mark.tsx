import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useTheme } from './use-theme';

/** The app icon's mark, for a hero-coloured background. */
export function AppMark({ width }: { width: number }): ReactElement {
  const { heroAccent } = useTheme().colors;
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * 208) / 720}
      viewBox="152 408 720 208"
      fill={heroAccent}
    >
      <Circle cx={256} cy={512} r={102} />
      <Circle cx={512} cy={512} r={102} />
      <Rect x={256} y={493} width={430} height={38} />
      <Circle
        cx={768}
        cy={512}
        r={84}
        fill="none"
        stroke={heroAccent}
        strokeWidth={36}
      />
    </Svg>
  );
}
