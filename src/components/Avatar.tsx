import {View} from 'react-native';
import {AppText} from './AppText';

export function getInitial(name: string): string {
  return Array.from(name)[0]?.toUpperCase() ?? '';
}

export function Avatar({name}: {name: string}): React.JSX.Element {
  return (
    <View aria-hidden className="h-11 w-11 items-center justify-center rounded-full bg-accent/10">
      <AppText variant="title" tone="accent" allowFontScaling={false}>
        {getInitial(name)}
      </AppText>
    </View>
  );
}
