import { FoldedText } from '@/components/ui/FoldedText';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

/** Someone's own words, set apart from the app's. */
export function Excerpt({ label, words }: { label?: string; words: string }) {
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
      {words ? <FoldedText text={words} /> : <Text colour="muted">Left empty</Text>}
    </Stack>
  );
}
