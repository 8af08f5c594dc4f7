from psycopg import sql
from sqlalchemy import func, select

from shoalbook.models import metadata


def delete_all_rows(session):
    for table in reversed(metadata.sorted_tables):
        session.execute(table.delete())


def count_rows(context, model):
    with context.session_factory() as session:
        return session.scalar(select(func.count()).select_from(model))


def find_columns_containing(context, text):
    """Search every column of every table, including the tables of the broker."""
    matches = []
    with context.session_factory() as session:
        connection = session.connection().connection.driver_connection
        columns = connection.execute(
            "SELECT table_name, column_name FROM information_schema.columns"
            " WHERE table_schema = 'public' AND table_name <> 'spatial_ref_sys'"
        ).fetchall()
        for table, column in columns:
            query = sql.SQL("SELECT 1 FROM {} WHERE strpos(lower({}::text), lower(%s)) > 0").format(
                sql.Identifier(table), sql.Identifier(column)
            )
            if connection.execute(query, [text]).rowcount:
                matches.append(f"{table}.{column}")
    return matches
