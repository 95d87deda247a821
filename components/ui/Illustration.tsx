import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/contexts/ThemeContext';
import type { Colors } from '@/lib/design/colors';

const STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

function drawMicrophone(colors: Colors): ReactNode {
  return (
    <>
      <Path d="M92 104v92M72 198h40" stroke={colors.primary} strokeWidth={6} {...STROKE} />
      <G transform="rotate(28 104 70)">
        <Path d="M94 78h20l-4 44h-12z" fill={colors.onSurface} />
        <Circle cx={104} cy={66} r={18} fill={colors.primary} />
        <Path d="M86 68h36" stroke={colors.background} strokeWidth={3} />
      </G>
    </>
  );
}

function drawStool(colors: Colors): ReactNode {
  return (
    <>
      <Rect x={126} y={132} width={52} height={13} rx={6.5} fill={colors.primary} />
      <Path
        d="M138 146l-8 52M166 146l8 52M134 176h36"
        stroke={colors.primary}
        strokeWidth={6}
        {...STROKE}
      />
      <Rect x={145} y={110} width={15} height={22} rx={4} fill={colors.solid} />
    </>
  );
}

/** Each subject stands in the spotlight, on a 240 by 220 canvas with the floor at y = 198. */
const SUBJECTS = {
  stage: (colors: Colors) => (
    <>
      {drawMicrophone(colors)}
      {drawStool(colors)}
    </>
  ),
  setList: (colors: Colors) => (
    <G transform="rotate(-6 120 136)">
      <Rect
        x={72}
        y={76}
        width={96}
        height={120}
        rx={12}
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={5}
      />
      <Rect x={102} y={66} width={36} height={18} rx={5} fill={colors.solid} />
      <Path
        d="M91 108h.1M91 130h.1M91 152h.1"
        stroke={colors.primary}
        strokeWidth={9}
        {...STROKE}
      />
      <Path
        d="M106 108h44M106 130h30M106 152h38"
        stroke={colors.onSurface}
        strokeWidth={5}
        {...STROKE}
      />
      <Path
        d="M90 176h22M122 176h12M144 176h6"
        stroke={colors.primary}
        strokeWidth={7}
        {...STROKE}
      />
    </G>
  ),
  ticket: (colors: Colors) => (
    <G transform="rotate(-10 120 148)">
      <Path
        d="M62 110h116a10 10 0 0 1 10 10v16a12 12 0 0 0 0 24v16a10 10 0 0 1-10 10H62a10 10 0 0 1-10-10v-16a12 12 0 0 0 0-24v-16a10 10 0 0 1 10-10z"
        fill={colors.primary}
      />
      <Path
        d="M152 120v58"
        stroke={colors.onPrimary}
        strokeWidth={3}
        strokeDasharray="4 9"
        {...STROKE}
      />
      <Path d="M106 126l7 14 15 2-11 11 3 15-14-7-14 7 3-15-11-11 15-2z" fill={colors.onPrimary} />
    </G>
  ),
  venue: (colors: Colors) => (
    <>
      <Path
        d="M120 196c-26-32-42-54-42-76a42 42 0 0 1 84 0c0 22-16 44-42 76z"
        fill={colors.primary}
      />
      <Circle cx={120} cy={120} r={17} fill={colors.onPrimary} />
    </>
  ),
  search: (colors: Colors) => (
    <>
      <Path d="M138 158l32 34" stroke={colors.onSurface} strokeWidth={13} {...STROKE} />
      <Circle
        cx={110}
        cy={128}
        r={38}
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={8}
      />
      <Path
        d="M94 128h.1M110 128h.1M126 128h.1"
        stroke={colors.solid}
        strokeWidth={9}
        {...STROKE}
      />
    </>
  ),
  droppedMicrophone: (colors: Colors) => (
    <>
      <Path
        d="M160 190c30 6 40-14 22-26s-6-34 14-28"
        stroke={colors.primary}
        strokeWidth={4}
        {...STROKE}
      />
      <Path d="M98 164l64 18-3 15-66-6z" fill={colors.onSurface} />
      <Circle cx={82} cy={174} r={24} fill={colors.primary} />
      <Path d="M90 151l-9 47" stroke={colors.background} strokeWidth={4} />
      <Path
        d="M56 138l-8-12M80 130v-16M104 138l8-12"
        stroke={colors.solid}
        strokeWidth={5}
        {...STROKE}
      />
    </>
  ),
};

export type IllustrationName = keyof typeof SUBJECTS;

export function Illustration({
  name,
  height,
}: {
  name: IllustrationName;
  height: number;
}): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={(height * 240) / 220} height={height} viewBox="0 0 240 220">
        <Path d="M98 0h44l80 198H18z" fill={colors.workingContainer} opacity={0.55} />
        <Ellipse cx={120} cy={198} rx={108} ry={20} fill={colors.workingContainer} />
        {SUBJECTS[name](colors)}
      </Svg>
    </View>
  );
}
