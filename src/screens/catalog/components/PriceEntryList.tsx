import type {ScrollViewProps} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {PaginatedList, type PaginatedListProps} from '../../../components/PaginatedList';

// Keeps the focused row above the FooterBar, which moves with the keyboard.
const FOOTER_CLEARANCE = 112;

function renderScrollView(props: ScrollViewProps): React.JSX.Element {
  return <KeyboardAwareScrollView {...props} bottomOffset={FOOTER_CLEARANCE} />;
}

/** A list of rows with inputs, which keeps the focused one above the keyboard. */
export function PriceEntryList<Item extends {id: string}>(
  props: PaginatedListProps<Item>,
): React.JSX.Element {
  return (
    <PaginatedList
      keyExtractor={item => item.id}
      renderScrollComponent={renderScrollView}
      // Android detaches clipped rows, and a detached input cannot take the focus.
      removeClippedSubviews={false}
      {...props}
    />
  );
}
