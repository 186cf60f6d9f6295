from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def capture_statements(context):
    """Yield a list that collects the SQL statements which the application executes."""
    statements = []

    def append_statement(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(context.engine.sync_engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(context.engine.sync_engine, "before_cursor_execute", append_statement)
