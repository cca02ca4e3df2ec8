import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable} from 'react-native';
import {AppText} from './AppText';
import {FIELD_BOX_CLASS, FieldFrame, type FieldFrameProps} from './FieldFrame';
import {Icon, type IconName} from './Icon';

interface PickerFieldProps extends FieldFrameProps {
  valueLabel: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that shows a value and opens its picker when pressed. */
export function PickerField({
  valueLabel,
  placeholder,
  icon,
  onPress,
  ...frameProps
}: PickerFieldProps): React.JSX.Element {
  const {t} = useTranslation();
  const displayedText = valueLabel ?? placeholder ?? t('choose');

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...frameProps}>
      <Pressable
        role="button"
        aria-label={`${frameProps.label}: ${displayedText}`}
        onPress={openPicker}
        className={`${FIELD_BOX_CLASS} active:opacity-70 ${frameProps.errorMessage ? 'border-danger' : 'border-muted'}`}>
        {icon && <Icon name={icon} tone="accent" />}
        <AppText tone={valueLabel ? 'foreground' : 'muted'} className="flex-1 py-1">
          {displayedText}
        </AppText>
        <Icon name="chevron-down" tone="muted" />
      </Pressable>
    </FieldFrame>
  );
}
