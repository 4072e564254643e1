import shutil

from alcada.core.settings import Settings
from tests.support.clients import BASE_URL


def create_settings(data_directory, migrated_database_path):
    settings = Settings(secret_key="k" * 32, public_url=BASE_URL, data_directory=data_directory)
    data_directory.mkdir()
    shutil.copy(migrated_database_path, settings.database_path)
    return settings
