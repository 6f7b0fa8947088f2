import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchBox({ label, value, onChange, autoFocus }: Props) {
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="magnify"
      border="line"
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        value !== '' && <IconButton icon="close" label="Clear search" colour="muted" onPress={() => onChange('')} />
      }
    />
  );
}
