import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppButton} from '../../../components/AppButton';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {FooterBar} from '../../../components/FooterBar';
import {IconTile} from '../../../components/IconTile';
import {ScrollContent} from '../../../components/ScrollContent';

const STEPS = [
  {name: 'pick', icon: 'file-table-outline'},
  {name: 'review', icon: 'eye-check-outline'},
  {name: 'repeat', icon: 'autorenew'},
] as const;

export function ImportInstructions({onPickFile}: {onPickFile: () => void}): React.JSX.Element {
  const {t} = useTranslation('priceLists');
  return (
    <>
      <ScrollContent>
        <AppText role="heading" variant="title">
          {t('instructions.heading')}
        </AppText>
        {STEPS.map(({name, icon}) => (
          <Card key={name} className="flex-row gap-3 p-4">
            <IconTile icon={icon} />
            <View className="flex-1">
              <AppText variant="heading">{t(`instructions.${name}.title`)}</AppText>
              <AppText tone="muted">{t(`instructions.${name}.message`)}</AppText>
            </View>
          </Card>
        ))}
        <AppText variant="secondary" tone="muted" className="text-center">
          {t('instructions.limits')}
        </AppText>
      </ScrollContent>
      <FooterBar>
        <AppButton
          requiresNetwork
          icon="file-upload-outline"
          label={t('file.pick')}
          onPress={onPickFile}
        />
      </FooterBar>
    </>
  );
}
