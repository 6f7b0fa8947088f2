import { useState } from 'react';
import { Button } from './Button';
import { Stack } from './Layout';
import { Text } from './Text';

const PREVIEW = { lines: 8, characters: 500 };

/** Something that a person wrote. A long text starts folded; in a List, key it so that a recycled row does too. */
export function FoldedText({ text }: { text: string }) {
  const [whole, setWhole] = useState(false);
  const long = text.length > PREVIEW.characters || text.split('\n').length > PREVIEW.lines;
  const folded = long && !whole;
  return (
    <Stack gap="none">
      <Text selectable={!folded} numberOfLines={folded ? PREVIEW.lines : undefined}>
        {text}
      </Text>
      {long && (
        <Button
          variant="plain"
          label={whole ? 'Show less' : 'Show all'}
          aria-expanded={whole}
          onPress={() => setWhole(!whole)}
        />
      )}
    </Stack>
  );
}
