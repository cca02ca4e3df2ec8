import {fireEvent, render, screen} from '@testing-library/react-native';
import {Modal, Text} from 'react-native';
import {ToastProvider} from '../context/toastContext';
import {SheetLayer} from './SheetLayer';

function Layers({nestedText, onCloseBase = jest.fn(), onCloseNested = jest.fn()}) {
  return (
    <ToastProvider>
      <SheetLayer label="Base" onClose={onCloseBase}>
        <Text>Base content</Text>
        {nestedText && (
          <SheetLayer label="Nested" onClose={onCloseNested}>
            <Text>{nestedText}</Text>
          </SheetLayer>
        )}
      </SheetLayer>
    </ToastProvider>
  );
}

test('a nested layer shares the Modal of its parent', () => {
  render(<Layers nestedText="First" />);

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('a nested layer shows its latest children', () => {
  render(<Layers nestedText="First" />);

  screen.rerender(<Layers nestedText="Second" />);

  expect(screen.getByText('Second')).toBeVisible();
});

test('a covered layer is hidden from screen readers', () => {
  render(<Layers nestedText="First" />);

  expect(screen.queryByText('Base content')).toBeNull();
});

test('the back button closes only the top layer', () => {
  const closeLayer = jest.fn();
  render(
    <Layers
      nestedText="First"
      onCloseBase={() => closeLayer('base')}
      onCloseNested={() => closeLayer('nested')}
    />,
  );

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(closeLayer.mock.calls).toEqual([['nested']]);
});

test('unmounting a nested layer uncovers its parent', () => {
  render(<Layers nestedText="First" />);

  screen.rerender(<Layers />);

  expect(screen.getByText('Base content')).toBeVisible();
});
