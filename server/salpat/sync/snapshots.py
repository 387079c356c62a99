"""Merges the entity rows that phones resend after a restore.

A snapshot enters the audit trail as an edit of every field, at the revision that the row had on the
phone. Each field keeps the value with the highest revision, so neither a stale phone nor a late one
overwrites a newer value.
"""

from dataclasses import dataclass, field
from uuid import uuid4

from pydantic.alias_generators import to_camel
from sqlmodel import Session, select

from salpat.edits.models import EditEntry
from salpat.edits.schemas import EditBase
from salpat.edits.service import EntitiesByKey, apply_edit, insert_edits
from salpat.offices.models import Office
from salpat.offices.revisions import allocate_revision
from salpat.records.bulk import insert_rows
from salpat.records.log import Upload, create_log_row
from salpat.records.models import StoredRecord
from salpat.sync.admission import Admission, may_upload
from salpat.sync.schemas import PushReason


@dataclass
class SnapshotMerger:
    session: Session
    office: Office
    admission: Admission
    entities: EntitiesByKey
    upload: Upload
    stored_edits: list[EditBase] = field(default_factory=list)

    def merge_snapshot(self, snapshot: EditBase, revision: int) -> PushReason | None:
        """Return why `snapshot` is refused, or None when it is merged or holds nothing new."""
        if snapshot.office_id != self.office.id or snapshot.entity_id in self.admission.foreign_ids:
            return PushReason.OTHER_OFFICE
        if not snapshot.has_all_fields or revision > self.office.revision_counter:
            return PushReason.MALFORMED
        if self.admission.recovery is None:
            return None
        changes = self.select_newer_fields(snapshot, revision)
        if not changes:
            return None
        if not may_upload(self.admission.uploader.role, snapshot):
            entity = self.entities.get(snapshot.entity_key)
            is_unchanged = entity is not None and all(
                getattr(entity, name) == value for name, value in changes.items()
            )
            return None if is_unchanged else PushReason.UPLOADER_ROLE
        self.store_snapshot(snapshot, revision, changes)
        return None

    def select_newer_fields(self, snapshot: EditBase, revision: int) -> dict[str, object]:
        """Return the fields of `snapshot` that no edit has set at `revision` or later."""
        query = select(EditEntry.changes).where(
            EditEntry.office_id == self.office.id,
            EditEntry.entity_type == snapshot.entity_type,
            EditEntry.entity_id == snapshot.entity_id,
            EditEntry.revision >= revision,
        )
        later_keys = {key for changes in self.session.exec(query) for key in changes}
        return {
            name: value
            for name, value in snapshot.changes.items()
            if to_camel(name) not in later_keys
        }

    def store_snapshot(self, snapshot: EditBase, revision: int, changes: dict[str, object]) -> None:
        author_uid = self.admission.uploader.uid
        edit = snapshot.model_copy(update={"id": uuid4(), "author_uid": author_uid})
        new_revision = allocate_revision(self.session, self.office.id)
        applied_edit = edit.model_copy(update={"changes": changes})
        apply_edit(self.session, self.entities, applied_edit, new_revision)
        document = edit.model_dump(mode="json") | {"acceptedRevision": new_revision}
        log_row = create_log_row(edit, document, new_revision, self.upload)
        insert_rows(self.session, StoredRecord, [log_row])
        insert_edits(self.session, {revision: edit})
        self.admission.known_entity_keys.add(edit.entity_key)
        self.stored_edits.append(edit)
