from salpat.core.errors import ErrorCode, InvalidInputError
from salpat.member_import.schemas import (
    ImportFileCause,
    ImportFileProblem,
    ImportRowCause,
    ImportRowFault,
    RegisterColumn,
)

MAX_QUOTED_LENGTH = 40


class ImportFileError(InvalidInputError):
    def __init__(
        self, cause: ImportFileCause, row_number: int | None = None, header: str | None = None
    ) -> None:
        super().__init__(ErrorCode.INVALID_IMPORT_FILE, f"The file was refused: cause={cause}.")
        self.problem = ImportFileProblem(cause=cause, row_number=row_number, header=header)


class ImportRowError(Exception):
    def __init__(
        self,
        cause: ImportRowCause,
        column: RegisterColumn | None = None,
        value: str | None = None,
        other_row_number: int | None = None,
    ) -> None:
        super().__init__(f"cause={cause}, column={column}")
        self.fault = ImportRowFault(
            cause=cause,
            column=column,
            value=value and value[:MAX_QUOTED_LENGTH],
            other_row_number=other_row_number,
        )
