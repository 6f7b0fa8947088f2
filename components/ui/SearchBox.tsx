import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

export function SearchBox({ label, value, onChange }: { label: string; value: string; onChange(value: string): void }) {
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="magnify"
      border="line"
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        value !== '' && <IconButton icon="close" label="Clear search" colour="muted" onPress={() => onChange('')} />
      }
    />
  );
}
