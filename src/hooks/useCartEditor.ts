import {MAX_ORDER_LINE_COUNT, MAX_QTY} from '@gallihaat/models/limits';
import {getLineKey} from '@gallihaat/models/quote';
import {useTranslation} from 'react-i18next';
import {useShowToast} from '../context/toastContext';
import {mergeLines, type CartLine} from '../features/cartLines';
import {cartEdited, selectCart, type Cart} from '../features/cartsSlice';
import {useReduxStore} from './reduxHooks';

/** Each method returns false, after a toast with the reason, when the cart stays unchanged. */
interface CartEditor {
  addLines(lines: CartLine[]): boolean;
  replaceLine(line: CartLine): boolean;
  removeLines(lines: CartLine[]): boolean;
}

export function useCartEditor(storeId: string): CartEditor {
  const {t} = useTranslation(['checkout', 'validation']);
  const reduxStore = useReduxStore();
  const showToast = useShowToast();

  function getRefusalMessage(cart: Cart, lines: CartLine[]): string | null {
    if (cart.pendingOrder) {
      return t('pending.locked');
    }
    if (lines.length > MAX_ORDER_LINE_COUNT) {
      return t('tooManyLines', {limit: MAX_ORDER_LINE_COUNT});
    }
    return lines.some(line => line.qty > MAX_QTY) ? t('validation:quantityTooLarge') : null;
  }

  function editLines(applyEdit: (lines: CartLine[]) => CartLine[]): boolean {
    const cart = selectCart(reduxStore.getState(), storeId);
    const lines = applyEdit(cart.lines);
    const message = getRefusalMessage(cart, lines);
    if (message) {
      showToast({tone: 'warning', message});
      return false;
    }
    reduxStore.dispatch(cartEdited({storeId, lines}));
    return true;
  }

  return {
    addLines: newLines => editLines(lines => mergeLines([...lines, ...newLines])),
    replaceLine: newLine =>
      editLines(lines =>
        lines.map(line => (getLineKey(line) === getLineKey(newLine) ? newLine : line)),
      ),
    removeLines: removedLines => {
      const removedKeys = new Set(removedLines.map(getLineKey));
      return editLines(lines => lines.filter(line => !removedKeys.has(getLineKey(line))));
    },
  };
}
