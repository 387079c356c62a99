"""The workbook's own words, as (English, Nepali)."""

from salpat.reports.models import Language

LABELS = {
    "summary": ("Summary", "सारांश"),
    "bill_register": ("Bill register", "बिल खाता"),
    "void_register": ("Void register", "रद्द बिल खाता"),
    "timber": ("Timber", "काठ मौज्दात"),
    "period": ("Period", "अवधि"),
    "prepared_at": ("Prepared", "तयार गरिएको"),
    "amounts_note": (
        "Amounts are in Nepali rupees. Voided bills are left out of the totals.",
        "रकम नेपाली रुपैयाँमा छ। रद्द बिल जम्मामा जोडिएका छैनन्।",
    ),
    "total": ("Total", "जम्मा"),
    "cash": ("Cash", "नगद"),
    "digital": ("Digital", "QR भुक्तानी"),
    "amount": ("Amount", "रकम"),
    "voided": ("Voided", "रद्द"),
    "takings": ("Takings", "आम्दानी"),
    "bills": ("Bills", "बिल सङ्ख्या"),
    "product": ("Product", "वन पैदावार"),
    "quantity": ("Quantity", "परिमाण"),
    "unit": ("Unit", "एकाइ"),
    "ticket_type": ("Ticket type", "टिकट"),
    "visitors": ("Visitors", "आगन्तुक"),
    "adults": ("Adults", "वयस्क"),
    "children": ("Children", "बालबालिका"),
    "saarc": ("SAARC", "सार्क"),
    "foreigners": ("Foreigners", "विदेशी"),
    "clerk": ("Clerk", "काउन्टर कर्मचारी"),
    "date_bs": ("Date (BS)", "मिति (वि.सं.)"),
    "date_ad": ("Date (AD)", "मिति (ई.सं.)"),
    "time": ("Time", "समय"),
    "phone": ("Phone", "फोन"),
    "synced_bs": ("Last sync (BS)", "अन्तिम सिंक (वि.सं.)"),
    "synced_ad": ("Last sync (AD)", "अन्तिम सिंक (ई.सं.)"),
    "phones_note": (
        "Bills that a phone made after its last sync are not in this workbook.",
        "फोनले अन्तिम सिंकपछि काटेका बिल यो फाइलमा छैनन्।",
    ),
    "bill_no": ("Bill no.", "बिल नं."),
    "items": ("Items", "विवरण"),
    "holder": ("Customer or lead name", "ग्राहक वा टोली प्रमुख"),
    "reference": ("Transaction reference", "कारोबार नं."),
    "reason": ("Reason", "कारण"),
    "voided_by": ("Voided by", "रद्द गर्ने"),
    "voided_bs": ("Voided on (BS)", "रद्द मिति (वि.सं.)"),
    "voided_ad": ("Voided on (AD)", "रद्द मिति (ई.सं.)"),
    "mark_no": ("Mark no.", "छपान नं."),
    "species": ("Species", "प्रजाति"),
    "chhapan_count": ("Chhapans", "छपान सङ्ख्या"),
    "opening_cft": ("Opening (cft)", "सुरु मौज्दात (क्यु.फि.)"),
    "sold_cft": ("Sold (cft)", "बिक्री (क्यु.फि.)"),
    "remaining_cft": ("Remaining (cft)", "बाँकी मौज्दात (क्यु.फि.)"),
    "remarks": ("Remarks", "कैफियत"),
    "oversold": ("Oversold", "मौज्दातभन्दा बढी बिक्री"),
    "retired": ("Retired", "हटाइएको"),
    "bhari": ("bhari", "भारी"),
    "kg": ("kg", "के.जी."),
    "cft": ("cft", "क्यु.फि."),
    "piece": ("pcs", "थान"),
}


def get_label(key: str, language: Language) -> str:
    english, nepali = LABELS[key]
    return nepali if language == Language.NEPALI else english
