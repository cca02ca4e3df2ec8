import {useCallback, useEffect, useState} from 'react';

// An image request has no timeout on Android, so a stalled one would block sharing indefinitely.
const PHOTO_TIMEOUT_MS = 15_000;

interface PhotoLoading {
  isLoadingPhotos: boolean;
  /** Records that a photo has loaded or failed. */
  markPhotoSettled: (photoUrl: string) => void;
}

/** Tracks `photoUrls` from the caller's mount. Remount the caller when they change. */
export function usePhotoLoading(photoUrls: string[]): PhotoLoading {
  const [pendingUrls, setPendingUrls] = useState(photoUrls);

  useEffect(() => {
    const timer = setTimeout(() => setPendingUrls([]), PHOTO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  const markPhotoSettled = useCallback(
    (photoUrl: string): void => setPendingUrls(urls => urls.filter(url => url !== photoUrl)),
    [],
  );

  return {isLoadingPhotos: pendingUrls.length > 0, markPhotoSettled};
}
