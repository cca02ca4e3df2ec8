import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';
import type {SocketServer} from '../../realtime/socketServer';

export function registerChatRoutes(
  _app: HttpApp,
  _socketServer: SocketServer,
  _context: ServiceContext,
): void {}
