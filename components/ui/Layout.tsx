import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/theme';
import { styleFor } from './style-for';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Stack({ gap = 'medium', fill, style, ...rest }: Props) {
  return <View style={[gap !== 'none' && gapOf(SPACE[gap]), fill && styles.fill, style]} {...rest} />;
}

export function Inline({ gap = 'small', wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return <Stack gap={gap} style={[styles.inline, wrap && styles.wrap, style]} {...rest} />;
}

const gapOf = styleFor((gap: number) => ({ gap }));
const styles = StyleSheet.create({
  fill: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
