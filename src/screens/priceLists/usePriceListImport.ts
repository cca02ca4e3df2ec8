import {MAX_IMPORT_FILE_BYTES} from '@gallihaat/models/limits';
import {
  fileLayoutSchema,
  type FileLayout,
  type ImportOptions,
  type ImportPreview,
  type ImportResult,
} from '@gallihaat/models/priceList';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useOwnStoreId} from '../../context/currentUserContext';
import {usePlatformServices} from '../../context/platformContext';
import {useShowToast} from '../../context/toastContext';
import {
  useImportPriceListMutation,
  usePreviewPriceListMutation,
  type PriceListUpload,
} from '../../services/priceListsApi';
import {isRequestFailure} from '../../services/requestFailure';

export interface PriceListImport {
  fileName?: string;
  /** Also known after a refusal that another sheet or column can resolve. */
  layout?: FileLayout;
  preview?: ImportPreview;
  result?: ImportResult;
  previewError: unknown;
  importError: unknown;
  isPreviewing: boolean;
  isImporting: boolean;
  uploadedFraction: number;
  pickFile: () => Promise<void>;
  /** Without `options`, repeats the last request. */
  reloadPreview: (options?: ImportOptions) => void;
  startImport: () => void;
}

function getErrorLayout(error: unknown): FileLayout | undefined {
  return isRequestFailure(error) ? fileLayoutSchema.safeParse(error.details).data : undefined;
}

export function usePriceListImport(): PriceListImport {
  const {t} = useTranslation('priceLists');
  const {filePicker} = usePlatformServices();
  const showToast = useShowToast();
  const storeId = useOwnStoreId();
  const [upload, setUpload] = useState<PriceListUpload>();
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const [previewPriceList, previewRequest] = usePreviewPriceListMutation();
  const [importPriceList, importRequest] = useImportPriceListMutation();

  function requestPreview(nextUpload: PriceListUpload): void {
    setUpload(nextUpload);
    setUploadedFraction(0);
    importRequest.reset();
    previewPriceList(nextUpload);
  }

  async function pickFile(): Promise<void> {
    const result = await filePicker.pickSpreadsheet();
    if (result.status === 'failed') {
      showToast({tone: 'danger', message: t('file.pickFailed')});
    }
    if (result.status !== 'success') {
      return;
    }
    if ((result.file.byteCount ?? 0) > MAX_IMPORT_FILE_BYTES) {
      showToast({tone: 'danger', message: t('file.tooLarge')});
      return;
    }
    requestPreview({storeId, file: result.file, options: {}, onProgress: setUploadedFraction});
  }

  function reloadPreview(options?: ImportOptions): void {
    if (upload) {
      requestPreview({...upload, options: options ?? upload.options});
    }
  }

  function startImport(): void {
    if (upload) {
      setUploadedFraction(0);
      importPriceList(upload);
    }
  }

  return {
    fileName: upload?.file.name,
    layout: previewRequest.data?.layout ?? getErrorLayout(previewRequest.error),
    preview: previewRequest.data,
    result: importRequest.data,
    previewError: previewRequest.error,
    importError: importRequest.error,
    isPreviewing: previewRequest.isLoading,
    isImporting: importRequest.isLoading,
    uploadedFraction,
    pickFile,
    reloadPreview,
    startImport,
  };
}
