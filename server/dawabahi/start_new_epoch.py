"""Run after a restore from backup, before the API starts: `python -m dawabahi.start_new_epoch`.

Devices that see a new epoch resend their recent changes and download their store again.
"""

import argparse

from sqlalchemy import Connection, func, update

from dawabahi.core.config import DatabaseSettings
from dawabahi.core.database import create_database_engine
from dawabahi.stores.models import StoreCounters

# Must exceed the number of devices that any one store registered since the backup.
DEFAULT_SKIPPED_CODE_COUNT = 45


def start_new_epoch(
    connection: Connection, skipped_code_count: int = DEFAULT_SKIPPED_CODE_COUNT
) -> int:
    """Give every store a new epoch, skip its next device codes, and return the store count."""
    statement = update(StoreCounters).values(
        sync_epoch=func.gen_random_uuid(),
        issued_device_code_count=StoreCounters.issued_device_code_count + skipped_code_count,
    )
    return connection.execute(statement).rowcount


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--skip-device-codes", type=int, default=DEFAULT_SKIPPED_CODE_COUNT)
    code_count = parser.parse_args().skip_device_codes
    if code_count < 1:
        parser.error(f"--skip-device-codes must be at least 1, not {code_count}")
    with create_database_engine(DatabaseSettings().database_url).begin() as connection:
        print(f"Started a new sync epoch for {start_new_epoch(connection, code_count)} stores.")
