import {Thumbnail} from '../../../components/Thumbnail';
import type {CartLine} from '../../../features/cartLines';
import {ITEM_CATEGORY_ICONS} from '../../../utils/categoryIcons';

export function LineThumbnail({line}: {line: CartLine}): React.JSX.Element {
  const {storeItemId, photoUrl = null, category = 'other'} = line;
  return (
    <Thumbnail
      photoUrl={photoUrl}
      icon={storeItemId ? ITEM_CATEGORY_ICONS[category] : 'basket-plus-outline'}
      className="h-12 w-12 rounded-tile"
    />
  );
}
