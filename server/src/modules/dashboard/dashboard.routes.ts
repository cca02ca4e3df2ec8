import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';

export function registerDashboardRoutes(_app: HttpApp, _context: ServiceContext): void {}
