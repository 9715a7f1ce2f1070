from sunporch.errors import InvalidFieldError


class UnreadableTableError(InvalidFieldError):
    def __init__(self, message: str, detail: str) -> None:
        super().__init__("file", message, detail=detail)


class NotATableError(UnreadableTableError):
    def __init__(self, detail: str) -> None:
        super().__init__("This file isn’t a table. Choose a CSV or Excel (XLSX) file.", detail)
