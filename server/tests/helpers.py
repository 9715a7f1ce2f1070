from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sqlalchemy import event, func, select

from sunporch.database import db


def save_record(record):
    db.session.add(record)
    db.session.commit()
    return record


def list_records(model, **filters):
    return db.session.scalars(select(model).filter_by(**filters)).all()


def count_records(model, **filters):
    return db.session.scalar(select(func.count()).select_from(model).filter_by(**filters))


def count_queries(action):
    """Return the number of SQL statements that `action()` executes."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    db.session.commit()
    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        action()
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)


def run_concurrently(*actions):
    """Start each action in its own thread at the same time, and return their results."""
    db.session.commit()
    barrier = Barrier(len(actions))

    def run_action(action):
        barrier.wait()
        return action()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, actions))
