export { TicketTypeFormScreen as default } from '@/features/price-list';
