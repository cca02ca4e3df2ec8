import {getThumbnailUrl} from '@gallihaat/models/media';
import {memo} from 'react';
import {Image, View} from 'react-native';
import type {IconName} from '../../../components/Icon';
import {Thumbnail} from '../../../components/Thumbnail';

interface CardPhotoProps {
  photoUrl: string | null;
  /** Shows when there is no photo or it does not load. */
  icon: IconName;
  isFullWidth?: boolean;
  onSettled: (photoUrl: string) => void;
}

export const CardPhoto = memo(function CardPhotoView({
  photoUrl,
  icon,
  isFullWidth = false,
  onSettled,
}: CardPhotoProps): React.JSX.Element {
  return (
    <View
      aria-hidden
      className={`overflow-hidden ${isFullWidth ? 'h-36 w-full rounded-control' : 'h-12 w-12 rounded-tile'}`}>
      <Thumbnail photoUrl={null} icon={icon} className="h-full w-full" />
      {photoUrl !== null && (
        <Image
          source={{uri: isFullWidth ? photoUrl : getThumbnailUrl(photoUrl)}}
          resizeMode="cover"
          // Android fades an image in after onLoadEnd, and a capture would show it translucent.
          fadeDuration={0}
          onLoadEnd={() => onSettled(photoUrl)}
          className="absolute h-full w-full"
        />
      )}
    </View>
  );
});
