/** Records that admins and clerks maintain through edits. Amounts are integer paisa. */

export const PRODUCT_KINDS = ['grass', 'firewood', 'furniture_wood'] as const;
export type ProductKind = (typeof PRODUCT_KINDS)[number];

/** The order is part of the printed QR format: a purji id stores the 1-based index. */
export const UNITS = ['bhari', 'kg', 'cft', 'piece'] as const;
export type Unit = (typeof UNITS)[number];

/** The order is part of the printed QR format: a ticket id stores the 1-based index. */
export const TICKET_KINDS = [
  'elephant_ride',
  'jeep_safari',
  'jungle_pass',
  'machan',
  'canoe',
] as const;
export type TicketKind = (typeof TICKET_KINDS)[number];

export interface LocalizedName {
  nameEn: string;
  nameNe: string;
}

/** `revision` is the office revision of the server's row, or 0 before the first push. */
export interface Entity {
  id: string;
  revision: number;
  createdAt: string;
}

export interface OfficeFields {
  name: string;
  address: string | null;
  phone: string | null;
  pan: string | null;
}

export interface Office extends Entity, OfficeFields {
  code: string;
  currency: 'NPR';
  /** Changes with each logo upload; null when the office has no logo. */
  logoVersion: string | null;
}

export interface ProductFields extends LocalizedName {
  kind: ProductKind;
  unit: Unit;
  unitPrice: number;
  memberPrice: number | null;
  /** Days that a grass purji is valid, counting the sale day. */
  purjiValidDays: number;
  requiresChhapan: boolean;
  active: boolean;
}

export interface Product extends Entity, ProductFields {}

export interface TicketPrices {
  priceAdult: number;
  priceChild: number;
  priceForeigner: number;
  priceSaarc: number | null;
  /** Charged once per ticket, for the jeep, boat or elephant. */
  flatFee: number | null;
}

export interface TicketTypeFields extends LocalizedName, TicketPrices {
  kind: TicketKind;
  maxParty: number;
  needsVehicle: boolean;
  active: boolean;
}

export interface TicketType extends Entity, TicketTypeFields {}

export interface CustomerFields {
  name: string;
  phone: string | null;
  address: string | null;
  memberOfCfug: boolean;
  memberNo: string | null;
  ward: string | null;
}

export interface Customer extends Entity, CustomerFields {}

export interface ChhapanFields {
  markNo: string;
  species: string;
  volumeCftThousandths: number;
  retiredAt: string | null;
}

export interface Chhapan extends Entity, ChhapanFields {
  /** Volume minus unvoided sale lines; negative when the chhapan is oversold. */
  remainingCftThousandths: number;
}

export interface EntityFieldsByType {
  office: OfficeFields;
  product: ProductFields;
  ticketType: TicketTypeFields;
  customer: CustomerFields;
  chhapan: ChhapanFields;
}

export interface EntityByType {
  office: Office;
  product: Product;
  ticketType: TicketType;
  customer: Customer;
  chhapan: Chhapan;
}

export type EntityType = keyof EntityByType;

/** The first edit of an entity carries every field; a later one carries the changed fields. */
export interface EditOf<Type extends EntityType> {
  id: string;
  officeId: string;
  entityType: Type;
  entityId: string;
  changes: Partial<EntityFieldsByType[Type]>;
  authorUid: string;
  createdAt: string;
}

export type Edit = { [Type in EntityType]: EditOf<Type> }[EntityType];
