import { View } from 'react-native';
import { RADIUS, SPACE, tint, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One large figure on a wash of its colour. Put two or three in an Inline. */
export function Tile({
  figure,
  label,
  tone,
  onPress,
}: {
  figure: number | string;
  label: string;
  tone: Tone;
  onPress?(): void;
}) {
  const paint = usePalette()[tone];
  const style = {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'flex-start',
    gap: 2,
    paddingVertical: SPACE.medium,
    paddingHorizontal: SPACE.hair,
    borderRadius: RADIUS.control,
    borderTopWidth: 3,
    borderColor: paint,
    backgroundColor: tint(paint),
  } as const;
  const content = (
    <>
      <Text variant="figure" colour={tone} centred numberOfLines={1} adjustsFontSizeToFit>
        {figure.toLocaleString('en')}
      </Text>
      <Text variant="label" colour={tone} centred>
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}
