import Svg, { Circle, G, Path } from 'react-native-svg';
import { useHeading } from '@/hooks/directions/use-heading';
import { usePalette } from '@/hooks/use-palette';

/** An arrow on a dial that is marked N. It turns with the phone, so the arrow points at the real place. */
export function Compass({ bearing, size }: { bearing: number; size: number }) {
  const { onHeader, lamp } = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <Circle r={50} fill={onHeader} opacity={0.14} />
      <G transform={`rotate(${-useHeading()})`} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M-5-32v-12L5-32v-12M38 0h6M-38 0h-6M0 38v6" fill="none" stroke={onHeader} strokeWidth={2.5} />
        <Path d="M0-25 17 19 0 10-17 19z" fill={lamp} stroke={lamp} strokeWidth={3} transform={`rotate(${bearing})`} />
      </G>
    </Svg>
  );
}
