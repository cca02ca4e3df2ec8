import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, Pressable, View} from 'react-native';
import {PhotoViewer} from '../PhotoViewer';
import {Thumbnail} from '../Thumbnail';

const MAX_ROW_LENGTH = 3;
const FIRST_ROW_LENGTH = 2;

/** One row for up to 3 photos; otherwise a row of 2 above the rest. */
function splitIntoRows<Item>(items: Item[]): Item[][] {
  return items.length <= MAX_ROW_LENGTH
    ? [items]
    : [items.slice(0, FIRST_ROW_LENGTH), items.slice(FIRST_ROW_LENGTH)];
}

export function PostPhotoGrid({photoUrls}: {photoUrls: string[]}): React.JSX.Element | null {
  const {t} = useTranslation('posts');
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  if (photoUrls.length === 0) {
    return null;
  }
  const isFullWidth = photoUrls.length === 1;

  return (
    <View className="gap-1 overflow-hidden rounded-control">
      {splitIntoRows([...photoUrls.entries()]).map((row, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-1">
          {row.map(([index, photoUrl]) => (
            <Pressable
              key={index}
              role="button"
              aria-label={t('photos.position', {number: index + 1, total: photoUrls.length})}
              onPress={() => setViewerIndex(index)}
              className="flex-1 active:opacity-80">
              <Thumbnail
                photoUrl={photoUrl}
                icon="image-outline"
                className={isFullWidth ? 'h-52 w-full' : 'aspect-square w-full'}
              />
              {/* A thumbnail is blurred at this width, so the full photo loads over it. */}
              {isFullWidth && (
                <Image aria-hidden source={{uri: photoUrl}} className="absolute h-full w-full" />
              )}
            </Pressable>
          ))}
        </View>
      ))}
      {viewerIndex !== null && (
        <PhotoViewer
          uris={photoUrls}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}
