"""Logic that `set_reminder` and `create_event` share."""
