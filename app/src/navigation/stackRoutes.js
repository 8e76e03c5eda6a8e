import { accountRoutes } from '../screens/account/routes';
import { analysisRoutes } from '../screens/analysis/routes';
import { catalogueRoutes } from '../screens/catalogue/routes';
import { compositionsRoutes } from '../screens/compositions/routes';
import { dashboardRoutes } from '../screens/dashboard/routes';
import { eventsRoutes } from '../screens/events/routes';
import { exportsRoutes } from '../screens/exports/routes';
import { fixedCostsRoutes } from '../screens/fixedCosts/routes';
import { ordersRoutes } from '../screens/orders/routes';
import { premiumRoutes } from '../screens/premium/routes';
import { purchasesRoutes } from '../screens/purchases/routes';
import { remindersRoutes } from '../screens/reminders/routes';
import { salesRoutes } from '../screens/sales/routes';
import { scanRoutes } from '../screens/scan/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { setupRoutes } from '../screens/setup/routes';
import { stockRoutes } from '../screens/stock/routes';
import { suppliersRoutes } from '../screens/suppliers/routes';
import { syncRoutes } from '../screens/sync/routes';
import { tillRoutes } from '../screens/till/routes';

/** The screens above the tabs, each as the props of a `Stack.Screen`: `{name, component, options?}`. */
export const stackRoutes = [
  ...accountRoutes,
  ...analysisRoutes,
  ...catalogueRoutes,
  ...compositionsRoutes,
  ...dashboardRoutes,
  ...eventsRoutes,
  ...exportsRoutes,
  ...fixedCostsRoutes,
  ...ordersRoutes,
  ...premiumRoutes,
  ...purchasesRoutes,
  ...remindersRoutes,
  ...salesRoutes,
  ...scanRoutes,
  ...settingsRoutes,
  ...setupRoutes,
  ...stockRoutes,
  ...suppliersRoutes,
  ...syncRoutes,
  ...tillRoutes,
];
