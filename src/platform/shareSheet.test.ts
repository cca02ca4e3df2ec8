import {Linking, Platform} from 'react-native';
import {FileSystem} from 'react-native-file-access';
import Share from 'react-native-share';
import {createShareSheet} from './shareSheet';

jest.mock('react-native-file-access', () => ({
  Dirs: {CacheDir: '/cache'},
  FileSystem: {writeFile: jest.fn()},
}));
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: {open: jest.fn(), shareSingle: jest.fn(), isPackageInstalled: jest.fn()},
  Social: {Whatsapp: 'whatsapp', Whatsappbusiness: 'whatsappbusiness'},
}));

const TEXT = {message: 'https://example.com/s/1'};
const FILE = {
  dataUrl: 'data:text/csv;charset=utf-8;base64,YSxi',
  name: 'M/s #1.csv',
  mimeType: 'text/csv',
};

function shareContent(content, target) {
  return createShareSheet().shareContent(content, target);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Share.open).mockResolvedValue({success: true});
});

describe('system sheet', () => {
  test.each([
    [{success: true}, 'shared'],
    [{success: false, dismissedAction: true}, 'dismissed'],
  ])('reports %j as %s', async (response, expectedResult) => {
    jest.mocked(Share.open).mockResolvedValue(response);

    expect(await shareContent(TEXT, 'system')).toBe(expectedResult);
  });

  test('reports a rejection as failed', async () => {
    jest.mocked(Share.open).mockRejectedValue(new Error('activityError'));

    expect(await shareContent(TEXT, 'system')).toBe('failed');
  });

  test('writes the file to the cache under a name without path separators', async () => {
    await shareContent({file: FILE}, 'system');

    expect(FileSystem.writeFile).toHaveBeenCalledWith('/cache/M_s #1.csv', 'YSxi', 'base64');
  });

  test('shares the file by its encoded URL', async () => {
    await shareContent({file: FILE}, 'system');

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/M_s%20%231.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });
});

describe('WhatsApp on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .mocked(Share.isPackageInstalled)
      .mockImplementation(async packageName => ({isInstalled: packageName === 'com.whatsapp.w4b'}));
  });

  test('opens the installed app directly', async () => {
    expect(await shareContent(TEXT, 'whatsapp_business')).toBe('shared');
    expect(Share.shareSingle).toHaveBeenCalledWith({...TEXT, social: 'whatsappbusiness'});
  });

  test('reports a missing app', async () => {
    expect(await shareContent(TEXT, 'whatsapp')).toBe('not_installed');
  });
});

describe('WhatsApp on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    jest.mocked(Linking.canOpenURL).mockResolvedValue(true);
  });

  test('has no Business target', () => {
    expect(createShareSheet().supportedTargets).toEqual(['whatsapp', 'system']);
  });

  test('sends text directly', async () => {
    await shareContent(TEXT, 'whatsapp');

    expect(Share.shareSingle).toHaveBeenCalledWith({...TEXT, social: 'whatsapp'});
  });

  test('sends a file through the system sheet', async () => {
    await shareContent({...TEXT, file: FILE}, 'whatsapp');

    expect(Share.open).toHaveBeenCalledTimes(1);
  });

  test('reports a missing app', async () => {
    jest.mocked(Linking.canOpenURL).mockResolvedValue(false);

    expect(await shareContent(TEXT, 'whatsapp')).toBe('not_installed');
  });
});
