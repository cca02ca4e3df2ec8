import type {
  FilePicker,
  FileStorage,
  ImagePicker,
  ImageResizer,
  LocalFile,
} from '../../../src/platform/platformServices';

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept,
    multiple,
  });
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

function createLocalFile(blob: Blob, name: string): LocalFile & {byteCount: number} {
  return {uri: URL.createObjectURL(blob), name, mimeType: blob.type, byteCount: blob.size};
}

async function readBlob(file: LocalFile): Promise<Blob> {
  return (await fetch(file.uri)).blob();
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const imagePicker: ImagePicker = {
  async pickImages(source, maxCount) {
    const files = await chooseFiles('image/*', source === 'gallery' && maxCount > 1);
    const images = files.slice(0, maxCount).map(file => createLocalFile(file, file.name));
    return images.length > 0 ? {status: 'success', images} : {status: 'cancelled'};
  },
};

export const filePicker: FilePicker = {
  async pickSpreadsheet() {
    const [file] = await chooseFiles('.csv,.xlsx', false);
    return file
      ? {status: 'success', file: createLocalFile(file, file.name)}
      : {status: 'cancelled'};
  },
};

export const imageResizer: ImageResizer = {
  async resizeImage(image, {maxDimension, quality}) {
    const bitmap = await createImageBitmap(await readBlob(image));
    const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(
      Math.max(1, Math.round(bitmap.width * scale)),
      Math.max(1, Math.round(bitmap.height * scale)),
    );
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({type: 'image/jpeg', quality: quality / 100});
    return createLocalFile(blob, 'photo.jpg');
  },
};

// A data URL survives a reload inside the app's own persisted state, so there is nothing to delete.
export const fileStorage: FileStorage = {
  persistFile: async file => ({...file, uri: await readDataUrl(await readBlob(file))}),
  deletePersistedFile: async () => {},
  deleteAllFiles: async () => {},
  async appendFormFile(form, fieldName, file) {
    form.append(fieldName, await readBlob(file), file.name);
  },
};
