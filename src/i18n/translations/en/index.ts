import { attention } from './attention';
import { auth } from './auth';
import { bills } from './bills';
import { chhapans } from './chhapans';
import { closings } from './closings';
import { common } from './common';
import { customers } from './customers';
import { home } from './home';
import { memberImport } from './member-import';
import { more } from './more';
import { office } from './office';
import { paper } from './paper';
import { priceList } from './price-list';
import { printers } from './printers';
import { receipt } from './receipt';
import { reports } from './reports';
import { sales } from './sales';
import { scanning } from './scanning';
import { settings } from './settings';
import { staff } from './staff';
import { sync } from './sync';
import { tickets } from './tickets';
import { validation } from './validation';

export const en = {
  attention,
  auth,
  bills,
  chhapans,
  closings,
  common,
  customers,
  home,
  memberImport,
  more,
  office,
  paper,
  priceList,
  printers,
  receipt,
  reports,
  sales,
  scanning,
  settings,
  staff,
  sync,
  tickets,
  validation,
};
