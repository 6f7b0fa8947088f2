import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';

/** The roof and the lit door, for use on the header colour. assets/mark.svg is the same drawing. */
export function Mark({ size }: { size: number }) {
  const { onHeader, lamp } = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={27} fill={onHeader} opacity={0.14} />
      <Path
        d="M21 46 50 22l29 24"
        fill="none"
        stroke={onHeader}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M37 78V59a13 13 0 0 1 26 0v19z" fill={lamp} />
    </Svg>
  );
}
