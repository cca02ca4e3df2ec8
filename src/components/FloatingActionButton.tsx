import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useBackButton} from '../hooks/useBackButton';
import {AppText, MAX_CONTROL_FONT_SCALE} from './AppText';
import {Icon, type IconName} from './Icon';
import type {IconAction} from './IconButton';

function FloatingPill({
  icon,
  label,
  onPress,
  isDisabled,
  isPrimary = false,
}: IconAction & {isPrimary?: boolean}): React.JSX.Element {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`flex-row items-center gap-2 rounded-full px-5 shadow-lg shadow-black/40 active:opacity-80 ${isPrimary ? 'min-h-14 bg-primary' : 'min-h-12 bg-surface'} ${isDisabled ? 'opacity-50' : ''}`}>
      <Icon name={icon} tone={isPrimary ? 'on-primary' : 'accent'} />
      <AppText
        variant="heading"
        tone={isPrimary ? 'on-primary' : 'foreground'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </AppText>
    </Pressable>
  );
}

/** The last child of a Screen, over a list with `hasFloatingControl`. */
export function FloatingActionButton(action: IconAction): React.JSX.Element {
  return (
    <View className="absolute bottom-4 right-4">
      <FloatingPill isPrimary {...action} />
    </View>
  );
}

interface FloatingActionMenuProps {
  icon: IconName;
  label: string;
  actions: IconAction[];
}

/** A floating button that expands into `actions`. */
export function FloatingActionMenu({
  icon,
  label,
  actions,
}: FloatingActionMenuProps): React.JSX.Element {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const [isExpanded, setIsExpanded] = useState(false);
  useBackButton(() => setIsExpanded(false), isExpanded && isFocused);

  function runAction(action: IconAction): void {
    setIsExpanded(false);
    action.onPress();
  }

  if (!isExpanded) {
    return <FloatingActionButton icon={icon} label={label} onPress={() => setIsExpanded(true)} />;
  }
  return (
    <View className="absolute inset-0 items-end justify-end gap-3 p-4">
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => setIsExpanded(false)}
        className="absolute inset-0 bg-black/60"
      />
      {actions.map(action => (
        <FloatingPill key={action.label} {...action} onPress={() => runAction(action)} />
      ))}
      <FloatingPill
        isPrimary
        icon="close"
        label={t('close')}
        onPress={() => setIsExpanded(false)}
      />
    </View>
  );
}
