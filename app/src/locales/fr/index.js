import account from './account.json';
import analysis from './analysis.json';
import auth from './auth.json';
import catalogue from './catalogue.json';
import common from './common.json';
import compositions from './compositions.json';
import dashboard from './dashboard.json';
import events from './events.json';
import exports from './exports.json';
import fixedCosts from './fixedCosts.json';
import more from './more.json';
import orders from './orders.json';
import premium from './premium.json';
import purchases from './purchases.json';
import reminders from './reminders.json';
import sales from './sales.json';
import scan from './scan.json';
import settings from './settings.json';
import setup from './setup.json';
import stock from './stock.json';
import suppliers from './suppliers.json';
import sync from './sync.json';
import till from './till.json';

export const fr = {
  account,
  analysis,
  auth,
  catalogue,
  common,
  compositions,
  dashboard,
  events,
  exports,
  fixedCosts,
  more,
  orders,
  premium,
  purchases,
  reminders,
  sales,
  scan,
  settings,
  setup,
  stock,
  suppliers,
  sync,
  till,
};
