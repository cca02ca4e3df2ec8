import {createContext, useContext, useEffect, useState, type PropsWithChildren} from 'react';
import {usePlatformServices} from './platformContext';

const IsOnlineContext = createContext(true);

export function NetworkStatusProvider({children}: PropsWithChildren): React.JSX.Element {
  const {networkStatus} = usePlatformServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => networkStatus.subscribe(setIsOnline), [networkStatus]);

  return <IsOnlineContext value={isOnline}>{children}</IsOnlineContext>;
}

export function useIsOnline(): boolean {
  return useContext(IsOnlineContext);
}
