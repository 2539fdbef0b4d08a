import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { calculateSeed } from '../../lib/culture';
import { COVER_PALETTES, type CoverPalette } from '../../theme/colors';

const SCENES = [Hills, Sea, Blossoms, Peaks, Reeds, Grove];

const BLOSSOM_CENTERS = [
  [62, 58],
  [84, 40],
  [98, 72],
  [116, 34],
  [128, 60],
  [42, 88],
];
const PETAL_ANGLES = [0, 72, 144, 216, 288];
const REED_TIPS = [
  [18, 44],
  [32, 30],
  [46, 52],
  [60, 40],
  [128, 62],
  [142, 50],
];
const TREE_TOPS = [
  [34, 46],
  [58, 34],
  [82, 54],
];

/** A landscape in place of an image. `seedText` selects its scene, colors and direction. */
export function CoverArtwork({ seedText }: { seedText: string }): ReactNode {
  const seed = calculateSeed(seedText);
  // The counts of scenes and palettes share no factor, so every pair occurs.
  const Scene = SCENES[seed % SCENES.length] ?? Hills;
  const palette = COVER_PALETTES[seed % COVER_PALETTES.length] ?? COVER_PALETTES[0];
  const isMirrored = Math.floor(seed / SCENES.length) % 2 === 1;
  return (
    <Svg testID="cover-artwork" width="100%" height="100%" viewBox="0 0 160 120" preserveAspectRatio="xMidYMid slice">
      <Rect width={160} height={120} fill={palette.sky} />
      <G transform={isMirrored ? 'translate(160 0) scale(-1 1)' : undefined}>
        <Scene {...palette} />
      </G>
    </Svg>
  );
}

function Hills({ accent, far, middle, near }: CoverPalette): ReactNode {
  return (
    <>
      <Circle cx={114} cy={44} r={18} fill={accent} />
      <Path d="M0 72C22 40 42 52 62 68s40 14 60-6 30-14 38-6v64H0Z" fill={far} />
      <Path d="M0 92c26-24 48-18 72-4s56 12 88-10v42H0Z" fill={middle} />
      <Path d="M0 108c40-18 70-12 100-2s44 4 60-4v18H0Z" fill={near} />
    </>
  );
}

function Sea({ sky, accent, far, middle, near }: CoverPalette): ReactNode {
  return (
    <>
      <Circle cx={56} cy={48} r={17} fill={accent} />
      <Path d="M84 76c14-16 24-14 34-8 12-16 28-14 42-2v10Z" fill={far} />
      <Rect y={75} width={160} height={45} fill={middle} />
      <Path d="M38 82h36M44 89h24M49 96h14M53 103h6" stroke={accent} strokeWidth={2} strokeLinecap="round" />
      <Path d="M104 94h28l-5 6h-18Z" fill={near} />
      <Path d="M117 92V68l13 24Zm-2 0V76l-8 16Z" fill={sky} />
    </>
  );
}

function Blossoms({ sky, accent, far, near }: CoverPalette): ReactNode {
  return (
    <>
      <Circle cx={94} cy={58} r={40} fill={far} />
      <G fill="none" stroke={near} strokeLinecap="round">
        <Path d="M-2 98c26-8 44-18 62-28s40-14 56-36" strokeWidth={3} />
        <Path d="M58 71l4-13m10 6 12-24m-8 22 22 10m0-19 30 7M28 87l14 1" strokeWidth={1.5} />
      </G>
      {BLOSSOM_CENTERS.map(([x, y]) => (
        <G key={x} transform={`translate(${x} ${y})`}>
          {PETAL_ANGLES.map((angle) => (
            <Circle key={angle} cy={-3.8} r={3} fill={accent} transform={`rotate(${angle})`} />
          ))}
          <Circle r={1.7} fill={sky} />
        </G>
      ))}
    </>
  );
}

function Peaks({ accent, far, middle, near }: CoverPalette): ReactNode {
  return (
    <>
      <Circle cx={40} cy={38} r={11} fill={accent} />
      <Path d="M0 84l26-22 18 14 48-46 34 36 14-10 20 18v46H0Z" fill={far} />
      <Path d="M0 100l52-34 40 30 30-20 38 24v20H0Z" fill={middle} />
      <Path d="M0 106l24-10 44 16 48-14 44 14v8H0Z" fill={near} />
      <Path d="M116 30q4-3 7 1 3-4 7-1m2 9q3-2 5 1 2-3 5-1" fill="none" stroke={middle} strokeLinecap="round" />
    </>
  );
}

function Reeds({ accent, far, middle, near }: CoverPalette): ReactNode {
  return (
    <>
      <Circle cx={100} cy={52} r={24} fill={accent} />
      <Path d="M0 88c50-12 110-12 160-2v34H0Z" fill={far} />
      {REED_TIPS.map(([x, y]) => (
        <G key={x} transform={`translate(${x} ${y})`}>
          <Path d="M0 0q-9 36-8 90m1-46q5-12 14-16" fill="none" stroke={near} strokeWidth={1.2} />
          <Ellipse rx={3} ry={10} fill={middle} transform="rotate(16)" />
        </G>
      ))}
      <Path d="M0 108c60-10 110 4 160-4v16H0Z" fill={near} />
    </>
  );
}

function Grove({ accent, far, middle, near }: CoverPalette): ReactNode {
  return (
    <>
      <Circle cx={124} cy={38} r={12} fill={accent} />
      <Path d="M0 90c60 0 100-28 160-18v48H0Z" fill={far} />
      {TREE_TOPS.map(([x, y]) => (
        <G key={x} transform={`translate(${x} ${y})`}>
          <Path d="M0 0c14 14 16 40 0 40S-14 14 0 0Z" fill={middle} />
          <Path d="M0 16v60m0-46 5-6m-5 1-4-4" stroke={near} strokeWidth={1.5} strokeLinecap="round" />
        </G>
      ))}
      <Path d="M0 98c50-10 100 0 160 10v12H0Z" fill={near} />
    </>
  );
}
