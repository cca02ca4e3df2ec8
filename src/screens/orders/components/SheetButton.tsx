import type {OrderDetail} from '@gallihaat/models/order';
import {useState, type ReactNode} from 'react';
import {AppButton, type AppButtonProps} from '../../../components/AppButton';

export interface OrderSheetProps {
  order: OrderDetail;
  onClose: () => void;
}

interface SheetButtonProps extends Omit<AppButtonProps, 'onPress'> {
  children: (closeSheet: () => void) => ReactNode;
}

/** A button that owns its sheet, so the sheet closes when the order stops offering the action. */
export function SheetButton({children, ...buttonProps}: SheetButtonProps): React.JSX.Element {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <AppButton requiresNetwork onPress={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && children(() => setIsOpen(false))}
    </>
  );
}
