from psycopg import sql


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
