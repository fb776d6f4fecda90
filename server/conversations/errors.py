from core.errors import ConflictError


class ReplyNotReplaceableError(ConflictError):
    code = "reply_not_replaceable"
