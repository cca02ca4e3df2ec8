import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Text} from 'react-native';
import {createI18n} from '../locales/i18n';
import {ErrorBoundary} from './ErrorBoundary';

function renderFailingChild() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('Render failed');
  const Child = jest.fn(() => {
    throw error;
  });
  const crashReporter = {reportError: jest.fn()};
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ErrorBoundary crashReporter={crashReporter}>
        <Child />
      </ErrorBoundary>
    </I18nextProvider>,
  );
  return {Child, crashReporter, error};
}

test('reports a render error', () => {
  const {crashReporter, error} = renderFailingChild();

  expect(crashReporter.reportError).toHaveBeenCalledWith(error);
});

test('the restart button mounts the children again', () => {
  const {Child} = renderFailingChild();
  Child.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', {name: 'Back to the start'}));

  expect(screen.getByText('Recovered')).toBeVisible();
});
