import { View, type ViewProps } from 'react-native';
import { SPACE } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Stack({ gap = 'medium', fill, style, ...rest }: Props) {
  return <View style={[gap !== 'none' && { gap: SPACE[gap] }, fill && { flex: 1 }, style]} {...rest} />;
}

export function Inline({ gap = 'small', wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return (
    <Stack
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: 'center' }, wrap && { flexWrap: 'wrap' }, style]}
      {...rest}
    />
  );
}
