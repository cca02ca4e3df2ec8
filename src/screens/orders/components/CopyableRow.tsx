import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {IconButton} from '../../../components/IconButton';
import {useCopyText} from '../../../hooks/useCopyText';

interface CopyableRowProps {
  label: string;
  text: string;
  copyLabel: string;
  onCopy?: () => void;
}

export function CopyableRow({label, text, copyLabel, onCopy}: CopyableRowProps): React.JSX.Element {
  const copyText = useCopyText();

  function copyRowText(): void {
    copyText(text);
    onCopy?.();
  }

  return (
    <View className="flex-row items-center rounded-control bg-surface-raised pl-3">
      <View className="flex-1 py-2">
        <AppText variant="label">{label}</AppText>
        <AppText>{text}</AppText>
      </View>
      <IconButton icon="content-copy" label={copyLabel} onPress={copyRowText} />
    </View>
  );
}
