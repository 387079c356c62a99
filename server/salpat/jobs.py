"""Background jobs. Every worker runs them, and each is safe to run concurrently."""

from datetime import UTC

from apscheduler.schedulers.background import BackgroundScheduler

from salpat.auth.nonces import delete_expired_nonces
from salpat.core.database import open_session
from salpat.core.dependencies import AppContext
from salpat.core.mailer import Mailer
from salpat.core.rate_limits import delete_expired_counters
from salpat.invitations.outbox import send_due_invitations
from salpat.reports.exports import delete_expired_exports


def send_queued_mail(context: AppContext, mailer: Mailer) -> None:
    with open_session(context.engine) as session:
        send_due_invitations(session, mailer, context.settings.mail_from, context.clock())


def delete_expired_rows(context: AppContext) -> None:
    with open_session(context.engine) as session:
        delete_expired_nonces(session, context.clock())
        delete_expired_counters(session, context.clock())
        delete_expired_exports(session, context.settings, context.clock())


def create_scheduler(context: AppContext, mailer: Mailer) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    mail_interval = context.settings.mail_interval_seconds
    scheduler.add_job(send_queued_mail, "interval", args=[context, mailer], seconds=mail_interval)
    scheduler.add_job(delete_expired_rows, "interval", args=[context], hours=1)
    return scheduler
