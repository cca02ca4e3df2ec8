import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScrollView, TextInput} from 'react-native';
import {SheetScrollView} from './SheetScrollView';

test.each([
  {inputTop: 400, newHeight: 200, expectedOffsets: [288]},
  {inputTop: 100, newHeight: 200, expectedOffsets: []},
  {inputTop: 900, newHeight: 600, expectedOffsets: []},
])(
  'resizing from 500 to $newHeight with the input at $inputTop scrolls to $expectedOffsets',
  ({inputTop, newHeight, expectedOffsets}) => {
    render(
      <SheetScrollView>
        <TextInput aria-label="Note" />
      </SheetScrollView>,
    );
    const input = screen.getByLabelText('Note');
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
    const measureLayout = (_content, onSuccess) => onSuccess(0, inputTop, 300, 56);
    fireEvent(input, 'layout', {nativeEvent: {layout: {height: 500}}});
    fireEvent(input, 'focus', {target: {measureLayout}});

    fireEvent(input, 'layout', {nativeEvent: {layout: {height: newHeight}}});

    expect(scrollTo.mock.calls.map(([{y}]) => y)).toEqual(expectedOffsets);
  },
);
