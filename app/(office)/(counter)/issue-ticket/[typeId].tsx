export { IssueTicketScreen as default } from '@/features/tickets';
