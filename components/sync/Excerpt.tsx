import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

const LONG = { characters: 400, lines: 5 };

/** Someone's own words, set apart from the app's. A long text starts folded. */
export function Excerpt({ label, words }: { label?: string; words: string }) {
  const [whole, setWhole] = useState(false);
  const long = words.length > LONG.characters;
  return (
    <Stack
      gap="hair"
      style={{ backgroundColor: usePalette().page, borderRadius: RADIUS.control, padding: SPACE.medium }}
    >
      {label ? (
        <Text variant="badge" colour="muted">
          {label}
        </Text>
      ) : null}
      <Text selectable colour={words ? 'ink' : 'muted'} numberOfLines={long && !whole ? LONG.lines : undefined}>
        {words || 'Left empty'}
      </Text>
      {long && <Button variant="plain" label={whole ? 'Show less' : 'Show all'} onPress={() => setWhole(!whole)} />}
    </Stack>
  );
}
