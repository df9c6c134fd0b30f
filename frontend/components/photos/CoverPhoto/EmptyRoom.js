import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { COLORS, TONES } from '@/styles/theme';

const WINDOW = 'M262 176V106a44 44 0 0 1 88 0v70z';
const LIGHT = TONES.amber.ink;

/** A living room by lamplight, in an apartment's colour. */
export default function EmptyRoom({ colour = COLORS.accent }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 400 280" preserveAspectRatio="xMidYMid slice">
      <Rect width={400} height={280} fill={colour} opacity={0.14} />
      <Rect y={196} width={400} height={84} fill={COLORS.page} opacity={0.55} />
      <Path d="M262 196h88l42 84H232z" fill={colour} opacity={0.09} />

      <Path d={WINDOW} fill={COLORS.page} />
      <Circle cx={326} cy={100} r={9} fill={COLORS.soft} />
      <Circle cx={330} cy={97} r={8} fill={COLORS.page} />
      <Path d="M262 176v-26l13-10 13 10v8h12v-20h20v14l15-9 15 9v24z" fill={colour} opacity={0.28} />
      <Path d="M272 156h5v7h-5zM333 158h5v7h-5z" fill={LIGHT} opacity={0.8} />
      <Path d={`${WINDOW}M306 62v114M262 122h88`} fill="none" stroke={COLORS.raised} strokeWidth={4} />

      <Rect
        x={126}
        y={72}
        width={66}
        height={44}
        rx={3}
        fill={COLORS.inset}
        stroke={COLORS.raised}
        strokeWidth={3}
      />
      <Path d="M134 109l17-22 12 14 7-7 14 15z" fill={colour} opacity={0.6} />
      <Circle cx={177} cy={85} r={4} fill={LIGHT} opacity={0.8} />

      <G fill={LIGHT}>
        <Circle cx={50} cy={104} r={58} opacity={0.04} />
        <Circle cx={50} cy={104} r={36} opacity={0.06} />
        <Path d="M39 88h22l8 28H31z" opacity={0.9} />
      </G>
      <Path d="M50 116v92m-11 0h22" stroke={COLORS.faint} strokeWidth={3} strokeLinecap="round" />

      <Ellipse cx={159} cy={212} rx={96} ry={10} fill={colour} opacity={0.16} />
      <Path d="M98 198v12m122-12v12" stroke={COLORS.faint} strokeWidth={4} strokeLinecap="round" />
      <Rect x={92} y={134} width={134} height={50} rx={14} fill={colour} opacity={0.55} />
      <Rect x={106} y={146} width={28} height={28} rx={7} fill={LIGHT} opacity={0.9} />
      <Rect x={184} y={146} width={28} height={28} rx={7} fill={COLORS.soft} />
      <Rect x={82} y={168} width={154} height={33} rx={12} fill={COLORS.inset} />
      <Rect x={82} y={168} width={154} height={33} rx={12} fill={colour} opacity={0.75} />
    </Svg>
  );
}
