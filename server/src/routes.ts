import type {ServiceContext} from './context';
import type {HttpApp} from './http/httpApp';
import {registerAlertRoutes} from './modules/alerts/alerts.routes';
import {registerAuthRoutes} from './modules/auth/auth.routes';
import {registerBlockRoutes} from './modules/blocks/blocks.routes';
import {registerChatRoutes} from './modules/chat/chat.routes';
import {registerCheckoutRoutes} from './modules/checkout/checkout.routes';
import {registerDashboardRoutes} from './modules/dashboard/dashboard.routes';
import {registerDeletionRoutes} from './modules/deletion/deletion.routes';
import {registerExportRoutes} from './modules/exports/exports.routes';
import {registerGroupRoutes} from './modules/groups/groups.routes';
import {registerHealthRoutes} from './modules/health/health.routes';
import {registerItemSearchRoutes} from './modules/itemSearch/itemSearch.routes';
import {registerItemRoutes} from './modules/items/items.routes';
import {registerLedgerRoutes} from './modules/ledger/ledger.routes';
import {registerLocalityRoutes} from './modules/localities/localities.routes';
import {registerMediaRoutes} from './modules/media/media.routes';
import {registerModerationRoutes} from './modules/moderation/moderation.routes';
import {registerOrderRoutes} from './modules/orders/orders.routes';
import {registerPageRoutes} from './modules/pages/pages.routes';
import {registerPostRoutes} from './modules/posts/posts.routes';
import {registerPriceListRoutes} from './modules/priceLists/priceLists.routes';
import {registerProductRoutes} from './modules/products/products.routes';
import {registerShoppingListRoutes} from './modules/shoppingLists/shoppingLists.routes';
import {registerStoreRoutes} from './modules/stores/stores.routes';
import {registerUserRoutes} from './modules/users/users.routes';
import type {SocketServer} from './realtime/socketServer';

export function registerRoutes(
  app: HttpApp,
  socketServer: SocketServer,
  context: ServiceContext,
): void {
  registerAlertRoutes(app, context);
  registerAuthRoutes(app, context);
  registerBlockRoutes(app, context);
  registerChatRoutes(app, socketServer, context);
  registerCheckoutRoutes(app, context);
  registerDashboardRoutes(app, context);
  registerDeletionRoutes(app, context);
  registerExportRoutes(app, context);
  registerGroupRoutes(app, context);
  registerHealthRoutes(app, context);
  registerItemSearchRoutes(app, context);
  registerItemRoutes(app, context);
  registerLedgerRoutes(app, context);
  registerLocalityRoutes(app, context);
  registerMediaRoutes(app, context);
  registerModerationRoutes(app, context);
  registerOrderRoutes(app, context);
  registerPageRoutes(app, context);
  registerPostRoutes(app, context);
  registerPriceListRoutes(app, context);
  registerProductRoutes(app, context);
  registerShoppingListRoutes(app, context);
  registerStoreRoutes(app, context);
  registerUserRoutes(app, context);
}
