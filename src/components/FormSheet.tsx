import {useState} from 'react';
import {DiscardChangesSheet} from './DiscardChangesSheet';
import {Sheet, type SheetProps} from './Sheet';

/** A Sheet that asks before it closes with unsaved input. */
export function FormSheet({
  isDirty,
  onClose,
  children,
  ...sheetProps
}: SheetProps & {isDirty: boolean}): React.JSX.Element {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet {...sheetProps} onClose={isDirty ? () => setIsConfirming(true) : onClose}>
      {children}
      {isConfirming && (
        <DiscardChangesSheet onDiscard={onClose} onClose={() => setIsConfirming(false)} />
      )}
    </Sheet>
  );
}
