import pytest
from sqlalchemy import event


@pytest.fixture
def count_queries(engine):
    """Return a function that calls its argument and counts the statements that it executes."""
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    def count_action_queries(action):
        statements.clear()
        action()
        assert statements
        return len(statements)

    event.listen(engine, "before_cursor_execute", record_statement)
    yield count_action_queries
    event.remove(engine, "before_cursor_execute", record_statement)
