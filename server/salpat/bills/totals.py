"""Bill arithmetic in integer paisa."""

from decimal import ROUND_HALF_UP, Decimal

from salpat.bills.schemas import Bill, Sale, Ticket


def calculate_line_total(quantity: Decimal, unit_price: int) -> int:
    return int((quantity * unit_price).to_integral_value(ROUND_HALF_UP))


def calculate_sale_total(sale: Sale) -> int:
    return sum(calculate_line_total(line.qty, line.unit_price) for line in sale.lines)


def calculate_ticket_total(ticket: Ticket) -> int:
    return (
        ticket.adults * ticket.price_adult
        + ticket.children * ticket.price_child
        + ticket.saarc * (ticket.price_saarc or 0)
        + ticket.foreigners * ticket.price_foreigner
        + (ticket.flat_fee or 0)
    )


def calculate_bill_total(bill: Bill) -> int:
    return calculate_sale_total(bill) if isinstance(bill, Sale) else calculate_ticket_total(bill)
