import type {CartLine} from '../../features/cartLines';
import {useCartEditor} from '../../hooks/useCartEditor';
import {LineSheet} from './LineSheet';

interface CartLineSheetProps {
  storeId: string;
  line: CartLine;
  onClose: () => void;
}

/** A LineSheet that saves to the store's cart. */
export function CartLineSheet({storeId, line, onClose}: CartLineSheetProps): React.JSX.Element {
  const {replaceLine, removeLines} = useCartEditor(storeId);
  return (
    <LineSheet
      line={line}
      onSave={replaceLine}
      onRemove={() => removeLines([line])}
      onClose={onClose}
    />
  );
}
