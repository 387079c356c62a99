"""Fixed-window rate limits, counted in PostgreSQL so that they hold across workers."""

import math
from datetime import datetime, timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Field, Session, SQLModel, col

from salpat.core.errors import RateLimitError


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counters"

    key: str = Field(primary_key=True)
    request_count: int
    expires_at: datetime


def enforce_rate_limit(
    session: Session, key: str, limit: int, window: timedelta, now: datetime
) -> None:
    """Count one request for `key` and commit, so that a request that later fails counts too."""
    request_count, expires_at = (
        col(RateLimitCounter.request_count),
        col(RateLimitCounter.expires_at),
    )
    new_counter = insert(RateLimitCounter).values(key=key, request_count=1, expires_at=now + window)
    is_expired = expires_at <= now
    counter = session.exec(
        new_counter.on_conflict_do_update(
            index_elements=["key"],
            set_={
                "request_count": case((is_expired, 1), else_=request_count + 1),
                "expires_at": case((is_expired, new_counter.excluded.expires_at), else_=expires_at),
            },
        ).returning(request_count, expires_at)
    ).one()
    session.commit()
    if counter.request_count > limit:
        raise RateLimitError(math.ceil((counter.expires_at - now).total_seconds()))


def delete_expired_counters(session: Session, now: datetime) -> None:
    session.exec(delete(RateLimitCounter).where(col(RateLimitCounter.expires_at) <= now))
    session.commit()
