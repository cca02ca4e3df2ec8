import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type {FilePicker} from './platformServices';

// Mail and chat apps often label a CSV file as XLS or plain text.
const SPREADSHEET_TYPES = [types.csv, types.xlsx, types.xls, types.plainText];

export const filePicker: FilePicker = {
  async pickSpreadsheet() {
    try {
      const [{uri, name, type, size}] = await pick({type: SPREADSHEET_TYPES});
      // Access to the picked URI is temporary, and a cloud provider may not have downloaded it yet.
      const [copy] = await keepLocalCopy({
        files: [{uri, fileName: 'spreadsheet.bin'}],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        return {status: 'failed'};
      }
      return {
        status: 'success',
        file: {
          uri: copy.localUri,
          name: name ?? 'spreadsheet',
          mimeType: type ?? 'application/octet-stream',
          byteCount: size,
        },
      };
    } catch (error) {
      const isCancelled = isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
      return {status: isCancelled ? 'cancelled' : 'failed'};
    }
  },
};
