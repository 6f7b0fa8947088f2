import { Platform, StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { InputBox } from '@/components/ui/InputBox';
import { Inline, Stack } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { counted } from '@/domain/format';
import { LIMITS } from '@/domain/limits';
import { countCharacters } from '@/domain/records/fields';
import { useComposer } from '@/hooks/chat/use-composer';

const COUNT_DOWN_FROM = 200;

export function Composer({ channel, onSent }: { channel: string; onSent(): void }) {
  const { text, type, send, error } = useComposer(channel, onSent);
  const room = LIMITS.message - countCharacters(text.trim());
  return (
    <>
      <Notice title={error} />
      {room <= COUNT_DOWN_FROM && (
        <Text variant="label" colour={room < 0 ? 'bad' : 'muted'}>
          {`${counted(Math.abs(room), 'character')} ${room < 0 ? 'too many' : 'left'}`}
        </Text>
      )}
      <Inline style={styles.line}>
        <Stack fill>
          <InputBox
            multiline
            aria-label="Message"
            placeholder="Message your team"
            value={text}
            onChangeText={type}
            style={styles.input}
          />
        </Stack>
        <IconButton
          variant="filled"
          icon="send"
          label="Send"
          disabled={!text.trim()}
          onPress={send}
          style={styles.send}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-end' },
  // A phone's input grows with its text unasked.
  input: {
    minHeight: 50,
    maxHeight: 124,
    paddingVertical: 15,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  send: { width: 52, height: 52 },
});
