import type { ReactElement } from "react";
import Svg, { Line } from "react-native-svg";
import { COLORS, TONE_COLORS } from "../constants/colors";
import type { Tone } from "../domain/jyutping";
import { TONE_PITCHES } from "../domain/tones";

interface PitchLineProps {
  tone: Tone;
  width: number;
  height: number;
  strokeWidth?: number;
}

const GUIDE_PITCHES = [1, 3, 5];

export function PitchLine({
  tone,
  width,
  height,
  strokeWidth = 3.5,
}: PitchLineProps): ReactElement {
  const [startPitch, endPitch] = TONE_PITCHES[tone];
  const inset = strokeWidth / 2 + 1;
  const toY = (pitch: number): number => inset + ((5 - pitch) / 4) * (height - 2 * inset);
  return (
    <Svg aria-hidden width={width} height={height}>
      {GUIDE_PITCHES.map((pitch) => (
        <Line
          key={pitch}
          x1={0}
          x2={width}
          y1={toY(pitch)}
          y2={toY(pitch)}
          stroke={COLORS.border}
        />
      ))}
      <Line
        x1={inset}
        x2={width - inset}
        y1={toY(startPitch)}
        y2={toY(endPitch)}
        stroke={TONE_COLORS[tone]}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
