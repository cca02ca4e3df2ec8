import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';

export function registerOrderRoutes(_app: HttpApp, _context: ServiceContext): void {}
