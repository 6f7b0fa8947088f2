import { StyleSheet } from 'react-native';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';

/** The first row of a card, which opens what it names. Its pressed tint reaches past the text. */
export function CardHead({ style, ...rest }: TouchableProps) {
  return <Touchable style={[styles.head, style]} {...rest} />;
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    margin: -6,
    padding: 6,
    borderRadius: RADIUS.control,
  },
});
