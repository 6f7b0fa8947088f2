import type { IconName } from '@/constants/icons';
import { usePalette } from '@/hooks/use-palette';
import { Icon } from './Icon';
import { boxStyle } from './InputBox';
import { Labelled, type LabelledProps } from './Labelled';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends LabelledProps {
  icon: IconName;
  value?: string | null;
  placeholder?: string;
  onPress(): void;
}

/** Looks like a Field, and opens a picker. */
export function PickerField({ icon, value, placeholder = 'Choose', onPress, ...labels }: Props) {
  const box = boxStyle(usePalette(), labels.error ? 'bad' : 'muted');
  return (
    <Labelled {...labels}>
      <Touchable
        aria-label={`${labels.label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[box, { paddingRight: box.paddingLeft }]}
      >
        <Icon name={icon} colour="muted" />
        <Text colour={value ? 'ink' : 'muted'} style={{ flex: 1 }}>
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" colour="muted" />
      </Touchable>
    </Labelled>
  );
}
