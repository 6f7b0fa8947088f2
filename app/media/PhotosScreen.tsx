import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { Lightbox } from '@/components/media/Lightbox';
import { PhotoFacts } from '@/components/media/PhotoFacts';
import { ListState } from '@/components/ui/ListState';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/routes';
import { SPACE } from '@/constants/theme';
import { SchemeContext } from '@/context/scheme';
import { usePhotos } from '@/hooks/media/use-photos';
import { useWayBack } from '@/hooks/use-go';

export function PhotosScreen({ route: { params } }: ScreenProps<'Photos'>) {
  const album = usePhotos(params.parentId, params.photoKey);
  const photo = album.photos[album.index];
  const action = useWayBack();
  return (
    // Photos are judged best on a dark ground, whatever the phone's theme. Sheets and dialogs follow their host.
    <SchemeContext value="dark">
      {useIsFocused() && <StatusBar style="light" />}
      <Portal.Host>
        <Screen
          title={photo ? `Photo ${album.index + 1} of ${album.photos.length}` : 'Photos'}
          scrolls={false}
          footer={photo && <PhotoFacts key={photo.id} photo={photo} />}
        >
          {photo ? (
            <Lightbox album={album} />
          ) : (
            <View style={{ paddingHorizontal: SPACE.gutter }}>
              <ListState
                source={album.source}
                empty={{ icon: 'image-outline', tone: 'muted', title: 'No photos', action }}
              />
            </View>
          )}
        </Screen>
      </Portal.Host>
    </SchemeContext>
  );
}
