import { useUploadSource } from '../../queries/uploads';
import { Avatar } from '../basics/Avatar';

/** An Avatar whose photo is an upload. */
export function PersonAvatar({ photoId, ...avatar }) {
  return <Avatar source={useUploadSource(photoId)} {...avatar} />;
}
