import account from './account.json';
import attention from './attention.json';
import auth from './auth.json';
import balance from './balance.json';
import cash from './cash.json';
import common from './common.json';
import customers from './customers.json';
import expenses from './expenses.json';
import fuel from './fuel.json';
import history from './history.json';
import home from './home.json';
import photos from './photos.json';
import products from './products.json';
import reports from './reports.json';
import settings from './settings.json';
import stations from './stations.json';
import sync from './sync.json';
import teams from './teams.json';

export const fr = {
  account,
  attention,
  auth,
  balance,
  cash,
  common,
  customers,
  expenses,
  fuel,
  history,
  home,
  photos,
  products,
  reports,
  settings,
  stations,
  sync,
  teams,
};
