import {AppText, type AppTextProps} from '../../../components/AppText';

/** The card is an image for other people, so the sender's text size does not apply to it. */
export function CardText(props: AppTextProps): React.JSX.Element {
  return <AppText allowFontScaling={false} {...props} />;
}
