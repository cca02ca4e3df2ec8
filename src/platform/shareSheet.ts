import {Platform} from 'react-native';
import {Dirs, FileSystem} from 'react-native-file-access';
import Share, {Social} from 'react-native-share';
import {urlOpener} from './linking';
import type {ShareContent, ShareResult, ShareSheet, ShareTarget} from './platformServices';

type WhatsAppTarget = Exclude<ShareTarget, 'system'>;

interface SharePayload {
  message?: string;
  url?: string;
  type?: string;
}

const WHATSAPP_APPS = {
  whatsapp: {social: Social.Whatsapp, androidPackage: 'com.whatsapp'},
  whatsapp_business: {social: Social.Whatsappbusiness, androidPackage: 'com.whatsapp.w4b'},
} as const;

/**
 * Writes the file to the cache first. Given a data URL, the library names the file differently on
 * each platform, and on Android misreads a media type that has a charset.
 */
async function buildPayload({message, file}: ShareContent): Promise<SharePayload> {
  if (!file) {
    return {message};
  }
  const fileName = file.name.replace(/[/\\:*?"<>|]/g, '_');
  const base64 = file.dataUrl.slice(file.dataUrl.indexOf(',') + 1);
  await FileSystem.writeFile(`${Dirs.CacheDir}/${fileName}`, base64, 'base64');
  const url = `file://${Dirs.CacheDir}/${encodeURIComponent(fileName)}`;
  return {message, url, type: file.mimeType};
}

async function openSystemSheet(content: ShareContent): Promise<ShareResult> {
  const {success} = await Share.open({...(await buildPayload(content)), failOnCancel: false});
  return success ? 'shared' : 'dismissed';
}

async function isWhatsAppInstalled(target: WhatsAppTarget): Promise<boolean> {
  if (Platform.OS === 'ios') {
    return urlOpener.canOpenUrl('whatsapp://send');
  }
  const {isInstalled} = await Share.isPackageInstalled(WHATSAPP_APPS[target].androidPackage);
  return isInstalled;
}

async function openWhatsApp(content: ShareContent, target: WhatsAppTarget): Promise<ShareResult> {
  // Without this check, the library opens the Play Store and reports success.
  if (!(await isWhatsAppInstalled(target))) {
    return 'not_installed';
  }
  // On iOS, shareSingle drops the text of an image, cannot send a document, and needs a message.
  if (Platform.OS === 'ios' && (content.file || !content.message)) {
    return openSystemSheet(content);
  }
  await Share.shareSingle({...(await buildPayload(content)), social: WHATSAPP_APPS[target].social});
  return 'shared';
}

export function createShareSheet(): ShareSheet {
  return {
    supportedTargets:
      Platform.OS === 'android'
        ? ['whatsapp', 'whatsapp_business', 'system']
        : ['whatsapp', 'system'],
    async shareContent(content, target) {
      try {
        return await (target === 'system'
          ? openSystemSheet(content)
          : openWhatsApp(content, target));
      } catch {
        return 'failed';
      }
    },
  };
}
