from core.errors import ConflictError


class ExportNotReadyError(ConflictError):
    code = "export_not_ready"
