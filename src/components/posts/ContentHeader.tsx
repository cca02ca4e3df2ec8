import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDayLabel} from '../../hooks/useDayLabel';
import {useFormatters} from '../../hooks/useFormatters';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {ContentOptionsSheet, type ContentOptionsProps} from './ContentOptionsSheet';

/** The author, time and options button of a post or comment. It fills a row. */
export function ContentHeader(props: ContentOptionsProps): React.JSX.Element {
  const {authorName, createdAt} = props.content;
  const {t} = useTranslation('posts');
  const {formatDate} = useFormatters();
  const {dayLabel} = useDayLabel(createdAt);
  const [isShowingOptions, setIsShowingOptions] = useState(false);

  return (
    <View className="-mr-3 flex-1 flex-row items-center">
      <View className="flex-1">
        <AppText variant="heading" numberOfLines={2}>
          {authorName}
        </AppText>
        <AppText variant="secondary" tone="muted">
          {`${dayLabel} · ${formatDate(createdAt, 'time')}`}
        </AppText>
      </View>
      <IconButton
        icon="dots-vertical"
        tone="muted"
        label={t(`options.${props.targetType}.title`)}
        onPress={() => setIsShowingOptions(true)}
      />
      {isShowingOptions && (
        <ContentOptionsSheet {...props} onClose={() => setIsShowingOptions(false)} />
      )}
    </View>
  );
}
