"""The invitation mail, in Nepali and English. Users' text appears only in the plain-text body."""

from datetime import datetime
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid

from salpat.offices.models import Office
from salpat.staff.models import Role, Staff

SUBJECT = "सालपातमा निमन्त्रणा · Your invitation to Salpat"

NEPALI_ROLE_NAMES = {Role.CLERK: "काउन्टर कर्मचारी", Role.GUARD: "वन हेरालु", Role.ADMIN: "एडमिन"}
ENGLISH_ROLE_NAMES = {Role.CLERK: "Clerk", Role.GUARD: "Guard", Role.ADMIN: "Admin"}

BODY = """\
नमस्ते,

{inviter} ले तपाईंलाई सालपात एपमा {office} मा जोडिन निमन्त्रणा पठाउनुभएको छ।
तपाईंको भूमिका: {nepali_role}

आफ्नो फोनमा सालपात खोल्नुहोस् र यही Google खाताबाट लगइन गर्नुहोस्: {email}
फोनमा एप छैन भने कार्यालयमा सोध्नुहोस्।

----

Hello,

{inviter} has invited you to join {office} on the Salpat app.
Your role: {english_role}

Open Salpat on your phone and sign in with this Google account: {email}
If you don't have the app yet, ask the office for it.
"""


def build_invitation_message(
    sender: str, staff: Staff, inviter: Staff, office: Office, now: datetime
) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = staff.email
    message["Subject"] = SUBJECT
    message["Date"] = format_datetime(now)
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    body = BODY.format(
        inviter=inviter.name,
        office=office.name,
        email=staff.email,
        nepali_role=NEPALI_ROLE_NAMES[staff.role],
        english_role=ENGLISH_ROLE_NAMES[staff.role],
    )
    message.set_content(body, cte="base64")
    return message
