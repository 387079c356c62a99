export { PriceListScreen } from './PriceListScreen';
export { ProductFormScreen } from './ProductFormScreen';
export { TicketTypeFormScreen } from './TicketTypeFormScreen';
