import {Fragment, type ReactNode} from 'react';
import type {ShareSheet, ShareTarget, UrlOpener} from '../../../src/platform/platformServices';
import {previewDevice} from './previewDevice';
import {showSystemDialog} from './SystemDialog';

const SHARE_TITLES: Record<ShareTarget, string> = {
  system: 'Share sheet',
  whatsapp: 'WhatsApp',
  whatsapp_business: 'WhatsApp Business',
};

const UPI_PARAMETER_LABELS: Record<string, string> = {
  pa: 'UPI ID',
  pn: 'Payee',
  am: 'Amount',
  cu: 'Currency',
  tn: 'Note',
  tr: 'Reference',
};

/** Keeps the app in the background until the dialog closes. */
async function showExternalApp(title: string, children: ReactNode): Promise<void> {
  previewDevice.setForeground(false);
  await showSystemDialog({title, children, buttonLabels: ['Back to GalliHaat']});
  previewDevice.setForeground(true);
}

function UpiPayment({url}: {url: string}): React.JSX.Element {
  return (
    <dl>
      {[...new URL(url).searchParams].map(([name, value]) => (
        <Fragment key={name}>
          <dt>{UPI_PARAMETER_LABELS[name] ?? name}</dt>
          <dd>{value}</dd>
        </Fragment>
      ))}
    </dl>
  );
}

async function canOpenUrl(url: string): Promise<boolean> {
  const {isUpiAppInstalled, isWhatsAppInstalled} = previewDevice.getSwitches();
  if (url.startsWith('upi:')) {
    return isUpiAppInstalled;
  }
  return !url.startsWith('whatsapp:') || isWhatsAppInstalled;
}

export const urlOpener: UrlOpener = {
  canOpenUrl,
  async openUrl(url) {
    if (!(await canOpenUrl(url))) {
      return false;
    }
    previewDevice.openedUrls.push(url);
    if (url.startsWith('upi:')) {
      showExternalApp('UPI app', <UpiPayment url={url} />);
    } else {
      showExternalApp(
        'Another app',
        <a href={url} target="_blank" rel="noreferrer">
          {url}
        </a>,
      );
    }
    return true;
  },
  async openAppSettings() {
    previewDevice.openedUrls.push('app-settings:');
    showExternalApp('System settings', <p>Change permissions in the panel beside the phone.</p>);
  },
};

export const shareSheet: ShareSheet = {
  supportedTargets: ['whatsapp', 'whatsapp_business', 'system'],
  async shareContent(content, target) {
    if (target !== 'system' && !previewDevice.getSwitches().isWhatsAppInstalled) {
      return 'not_installed';
    }
    previewDevice.shares.push({content, target});
    const {file, message} = content;
    const buttonLabel = await showSystemDialog({
      title: SHARE_TITLES[target],
      buttonLabels: ['Cancel', 'Send'],
      children: (
        <>
          {file?.mimeType.startsWith('image/') && <img src={file.dataUrl} alt={file.name} />}
          {file && (
            <a href={file.dataUrl} download={file.name}>
              {file.name}
            </a>
          )}
          {message && <p>{message}</p>}
        </>
      ),
    });
    return buttonLabel === 'Send' ? 'shared' : 'dismissed';
  },
};
