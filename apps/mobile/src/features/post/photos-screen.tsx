import { observer } from 'mobx-react-lite';
import { Viewer } from '../../components/media/viewer';
import type { ScreenProps } from '../../components/routes';
import { MissingPost } from './missing-post';
import { usePost } from './use-post';

export const PhotosScreen = observer(function PhotosScreen({ route }: ScreenProps<'Photos'>) {
  const { lookup, post } = usePost(route.params.id);
  const photos = post?.data.media.filter(({ kind }) => kind === 'image') ?? [];
  const index = route.params.number - 1;
  const photo = photos[index];
  if (!photo) return <MissingPost lookup={lookup} />;
  return <Viewer photo={photo} index={index} count={photos.length} />;
});
