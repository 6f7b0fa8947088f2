import { View } from 'react-native';
import { Thumbnail } from '@/components/media/Thumbnail';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SIZE, tint } from '@/constants/theme';
import { shortName, type Client } from '@/domain/records/people';
import { usePalette } from '@/hooks/use-palette';

interface Props {
  client: Pick<Client, 'firstName' | 'alias' | 'photoKeys'>;
  size?: number;
}

/** The latest portrait, or else the initial. It always stands beside the name, so it is not read aloud. */
export function ClientAvatar({ client, size = SIZE.iconSquare }: Props) {
  const circle = { width: size, height: size, borderRadius: size / 2, backgroundColor: tint(usePalette().client) };
  const letter = /[\p{L}\p{N}]\p{M}*/u.exec(shortName(client))?.[0];
  const photoKey = client.photoKeys.at(-1);
  const initial = (
    <View style={[circle, { alignItems: 'center', justifyContent: 'center' }]}>
      {letter ? (
        <Text
          variant="page"
          colour="client"
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
        >
          {letter.toUpperCase()}
        </Text>
      ) : (
        <Icon name="account" colour="client" size={size / 2} />
      )}
    </View>
  );
  return (
    <View aria-hidden>
      {photoKey ? <Thumbnail round photoKey={photoKey} size={size} fallback={initial} /> : initial}
    </View>
  );
}
