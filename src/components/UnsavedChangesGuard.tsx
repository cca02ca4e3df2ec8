import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState} from 'react';
import {DiscardChangesSheet} from './DiscardChangesSheet';

/** Asks before the user leaves a screen with unsaved input. */
export function UnsavedChangesGuard({isDirty}: {isDirty: boolean}): React.JSX.Element | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({data}) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <DiscardChangesSheet
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
