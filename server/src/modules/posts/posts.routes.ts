import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';

export function registerPostRoutes(_app: HttpApp, _context: ServiceContext): void {}
