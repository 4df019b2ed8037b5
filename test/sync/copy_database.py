"""Replace one database with a copy of another: copy_database.py SOURCE_NAME TARGET_NAME."""

import os
import sys

import psycopg
from psycopg import sql
from sqlalchemy import make_url

if __name__ == "__main__":
    source, target = map(sql.Identifier, sys.argv[1:])
    url = make_url(os.environ["DATABASE_URL"]).set(drivername="postgresql", database="postgres")
    with psycopg.connect(url.render_as_string(hide_password=False), autocommit=True) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(target))
        connection.execute(sql.SQL("CREATE DATABASE {} TEMPLATE {}").format(target, source))
