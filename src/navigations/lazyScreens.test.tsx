import {act, screen} from '@testing-library/react-native';
import {renderApp} from '../../dev/testing/renderApp';
import {openScreen} from './navigationRef';

const EmptyScreen = () => null;
// Metro's inline requires evaluate a module when its export is first read, so reads are recorded.
const mockReadScreen = jest.fn(() => EmptyScreen);

jest.mock('../screens/account/appSettings.screen', () => ({
  get AppSettingsScreen() {
    return mockReadScreen('Settings');
  },
}));
jest.mock('../screens/groups/groupList.screen', () => ({
  get GroupListScreen() {
    return mockReadScreen('Groups');
  },
}));

beforeEach(() => mockReadScreen.mockClear());

test('a stack screen loads when it is first opened', async () => {
  await renderApp();
  expect(mockReadScreen).not.toHaveBeenCalled();

  await act(async () => openScreen('Settings'));

  expect(mockReadScreen).toHaveBeenCalledWith('Settings');
});

test('a tab loads when it is first opened', async () => {
  const {input} = await renderApp();
  expect(mockReadScreen).not.toHaveBeenCalled();

  await input.press(screen.getByRole('tab', {name: 'Groups'}));

  expect(mockReadScreen).toHaveBeenCalledWith('Groups');
});
