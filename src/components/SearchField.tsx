import {MAX_SEARCH_QUERY_LENGTH} from '@gallihaat/models/limits';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppDispatch} from '../hooks/reduxHooks';
import {abortSearchRequests, SEARCH_DEBOUNCE_MS} from '../services/searchRequests';
import {AppTextInput} from './AppTextInput';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface SearchFieldProps {
  label: string;
  /** Receives the trimmed text when typing pauses. Pass it to an endpoint as the `query` argument. */
  onQueryChange: (query: string) => void;
  initialQuery?: string;
  autoFocus?: boolean;
}

/** Holds its own text, so that a keystroke re-renders this field and not the list below it. */
export function SearchField({
  label,
  onQueryChange,
  initialQuery = '',
  autoFocus,
}: SearchFieldProps): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [text, setText] = useState(initialQuery);
  const submittedQuery = useRef(initialQuery);
  const debounceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(debounceTimer.current), []);

  function submitQuery(query: string): void {
    if (query !== submittedQuery.current) {
      dispatch(abortSearchRequests(submittedQuery.current));
      submittedQuery.current = query;
      onQueryChange(query);
    }
  }

  function changeText(newText: string): void {
    setText(newText);
    clearTimeout(debounceTimer.current);
    debounceTimer.current = setTimeout(() => submitQuery(newText.trim()), SEARCH_DEBOUNCE_MS);
  }

  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-control border border-muted bg-surface pl-3">
      <Icon name="magnify" tone="muted" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={changeText}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        autoCorrect={false}
        autoFocus={autoFocus}
        returnKeyType="search"
      />
      {text !== '' && (
        <IconButton
          icon="close"
          tone="muted"
          label={t('clearSearch')}
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}
