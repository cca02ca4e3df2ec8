import {getThumbnailUrl} from '@gallihaat/models/media';
import {Image, View} from 'react-native';
import {Icon, type IconName} from './Icon';

interface ThumbnailProps {
  photoUrl: string | null;
  /** Shows without a photo, and until the photo has loaded. */
  icon: IconName;
  iconSize?: number;
  /** Replaces the default size and radius. */
  className?: string;
}

export function Thumbnail({
  photoUrl,
  icon,
  iconSize = 26,
  className = 'h-14 w-14 rounded-tile',
}: ThumbnailProps): React.JSX.Element {
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden bg-accent/10 ${className}`}>
      <Icon name={icon} size={iconSize} tone="accent" />
      {photoUrl !== null && (
        <Image
          source={{uri: getThumbnailUrl(photoUrl)}}
          resizeMode="cover"
          className="absolute h-full w-full"
        />
      )}
    </View>
  );
}
