export { IssueTicketScreen } from './IssueTicketScreen';
export { TicketsScreen } from './TicketsScreen';
