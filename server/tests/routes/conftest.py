import shutil
import sqlite3
from contextlib import closing

import pytest
import time_machine
from fastapi.testclient import TestClient

from alcada.app import create_app
from alcada.core.clock import get_current_time
from tests.routes.sample_request import send_request
from tests.routes.tenant import create_tenant
from tests.support.clients import BASE_URL
from tests.support.settings import create_settings


class SeededServer:
    """An app with two tenants. Seeding is slow, so tests share it and restore a copy of its data."""

    def __init__(self, settings):
        self.app = create_app(settings, mailer=None)
        self.database = self.app.state.database
        self.client = TestClient(self.app, base_url=BASE_URL, follow_redirects=False)
        self.tenant = create_tenant(self.app, "Horizonte Securitizadora")
        self.other_tenant = create_tenant(self.app, "Aurora Crédito")
        self.seeded_at = get_current_time()
        self._settings = settings
        self._snapshot_directory = settings.data_directory.with_name("snapshot")
        self.database.close()
        shutil.copytree(settings.data_directory, self._snapshot_directory)

    def restore_data(self):
        self.database.close()
        self.client.cookies.clear()
        shutil.rmtree(self._settings.data_directory)
        shutil.copytree(self._snapshot_directory, self._settings.data_directory)

    def dump_database(self):
        with closing(sqlite3.connect(self._settings.database_path)) as connection:
            return list(connection.iterdump())

    def send_sample(self, sample, headers=None, **placeholder_overrides):
        """Send `sample` as the user of `tenant`, with that tenant's records unless overridden."""
        filled_sample = sample.fill_placeholders(self.tenant.placeholder_values | placeholder_overrides)
        return send_request(self.client, filled_sample, self.tenant.token, headers)


@pytest.fixture(scope="package")
def shared_server(tmp_path_factory, migrated_database_path):
    return SeededServer(create_settings(tmp_path_factory.mktemp("routes") / "data", migrated_database_path))


@pytest.fixture
def server(shared_server):
    # The seeded authorization code would otherwise expire during a long run.
    with time_machine.travel(shared_server.seeded_at):
        yield shared_server
    shared_server.restore_data()
