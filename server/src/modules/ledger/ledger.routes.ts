import type {ServiceContext} from '../../context';
import type {HttpApp} from '../../http/httpApp';

export function registerLedgerRoutes(_app: HttpApp, _context: ServiceContext): void {}
