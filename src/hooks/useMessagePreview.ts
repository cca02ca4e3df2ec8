import type {MessageContent} from '@gallihaat/models/chat';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from './reduxHooks';
import {useFormatters} from './useFormatters';

/** Returns a function that summarizes a message for the thread list or an alert. */
export function useMessagePreview(): (content: MessageContent) => string {
  const {t} = useTranslation('chat');
  const {formatUnitPrice} = useFormatters();
  const language = useAppSelector(state => state.preferences.language);

  return ({type, body, item, proposedPriceMinor}) => {
    if (type === 'photo') {
      return t('photo');
    }
    if (!item) {
      return body;
    }
    // The price comes first, because a long name is truncated.
    const detail = proposedPriceMinor ? formatUnitPrice(proposedPriceMinor, item.unit) : body;
    return detail ? `${detail} · ${item.names[language]}` : item.names[language];
  };
}
