import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText, MAX_CONTROL_FONT_SCALE} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import type {PostFormControl} from '../postFormSchema';

const POST_TYPES = [
  {offerKind: 'none', icon: 'bullhorn-outline'},
  {offerKind: 'percent', icon: 'sale'},
  {offerKind: 'flat', icon: 'currency-inr'},
] as const;

export function PostTypeTiles({control}: {control: PostFormControl}): React.JSX.Element {
  const {t} = useTranslation('posts');
  const {field} = useController({control, name: 'offer.kind'});

  return (
    <View role="radiogroup" aria-label={t('composer.type')} className="flex-row gap-2">
      {POST_TYPES.map(({offerKind, icon}) => {
        const isSelected = offerKind === field.value;
        return (
          <Pressable
            key={offerKind}
            role="radio"
            aria-checked={isSelected}
            onPress={() => field.onChange(offerKind)}
            className={`flex-1 items-center gap-0.5 rounded-card border-2 px-1 py-2.5 active:opacity-70 ${isSelected ? 'border-accent bg-accent/10' : 'border-border bg-surface'}`}>
            <Icon name={icon} size={26} tone={isSelected ? 'accent' : 'muted'} />
            <AppText
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              variant="strong"
              tone={isSelected ? 'accent' : 'foreground'}
              className="text-center">
              {t(`composer.types.${offerKind}`)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
