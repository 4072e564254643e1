import pytest


@pytest.fixture(autouse=True)
def command_environment(settings, tmp_path, monkeypatch):
    # Commands read .env from the working directory.
    monkeypatch.chdir(tmp_path)
    monkeypatch.setenv("ALCADA_SECRET_KEY", settings.secret_key.get_secret_value())
    monkeypatch.setenv("ALCADA_PUBLIC_URL", settings.public_url)
    monkeypatch.setenv("ALCADA_DATA_DIRECTORY", str(settings.data_directory))
