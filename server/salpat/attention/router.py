from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from salpat.attention import service
from salpat.attention.schemas import (
    AttentionCount,
    AttentionItem,
    AttentionPage,
    AttentionQuery,
    AttentionReview,
)
from salpat.auth.dependencies import Admin
from salpat.core.dependencies import NowDep, SessionDep

router = APIRouter(prefix="/attention", tags=["attention"])


@router.get("")
def list_attention_items(
    query: Annotated[AttentionQuery, Query()], admin: Admin, session: SessionDep, now: NowDep
) -> AttentionPage:
    return service.list_items(session, admin.office_id, query, now)


@router.get("/count")
def count_attention_items(admin: Admin, session: SessionDep, now: NowDep) -> AttentionCount:
    return AttentionCount(count=service.count_open_items(session, admin.office_id, now))


@router.get("/{item_id}")
def get_attention_item(item_id: UUID, admin: Admin, session: SessionDep) -> AttentionItem:
    return service.get_item(session, admin.office_id, item_id)


@router.post("/{item_id}/review")
def review_attention_item(
    item_id: UUID, body: AttentionReview, admin: Admin, session: SessionDep, now: NowDep
) -> AttentionItem:
    return service.review_item(session, admin, item_id, body.severity, now)
