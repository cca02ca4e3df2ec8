import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';

export function registerCheckoutRoutes(_app: HttpApp, _context: ServiceContext): void {}
