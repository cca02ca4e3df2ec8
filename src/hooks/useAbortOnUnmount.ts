import {useEffect, useRef} from 'react';

interface AbortableRequest {
  abort: () => void;
}

/** Returns a function that registers a request. Unmounting aborts the latest one. */
export function useAbortOnUnmount(): <Request extends AbortableRequest>(
  request: Request,
) => Request {
  const latestRequest = useRef<AbortableRequest>(undefined);
  useEffect(() => () => latestRequest.current?.abort(), []);

  return request => {
    latestRequest.current = request;
    return request;
  };
}
