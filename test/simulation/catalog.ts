import type { ChhapanFields, CustomerFields } from '@/domain/catalog';

import * as factories from '../factories';
import type { Phone } from './phone';
import { editEntity } from './user-actions';

const { buildCreationEdit } = factories;

export const GRASS_FIELDS = buildCreationEdit(
  'product',
  factories.buildProduct({ memberPrice: 2_525, purjiValidDays: 3 }),
).changes;

export function createCustomerFields(name: string, memberOfCfug = false): Partial<CustomerFields> {
  return buildCreationEdit('customer', factories.buildCustomer({ name, memberOfCfug })).changes;
}

export function createChhapanFields(volumeCftThousandths: number): Partial<ChhapanFields> {
  return buildCreationEdit('chhapan', factories.buildChhapan({ volumeCftThousandths })).changes;
}

export async function addCatalog(adminPhone: Phone): Promise<void> {
  const timberFields = buildCreationEdit('product', factories.buildTimberProduct()).changes;
  const ticketFields = buildCreationEdit('ticketType', factories.buildTicketType()).changes;
  await editEntity(adminPhone, 'product', null, GRASS_FIELDS);
  await editEntity(adminPhone, 'product', null, timberFields);
  await editEntity(adminPhone, 'ticketType', null, ticketFields);
  await editEntity(adminPhone, 'chhapan', null, createChhapanFields(100_000));
  await editEntity(adminPhone, 'customer', null, createCustomerFields('Ram Chaudhary', true));
  await adminPhone.sync();
}
