from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

APP_REDIRECT_URI = "alcada://auth/callback"


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="ALCADA_", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https://[^/\s]+$")
    data_directory: Path
    redirect_uris: list[str] = [APP_REDIRECT_URI]
    cors_origins: list[str] = []
    scorecard_path: Path | None = None

    @property
    def database_path(self) -> Path:
        return self.data_directory / "alcada.sqlite3"

    @property
    def files_directory(self) -> Path:
        return self.data_directory / "files"

    @property
    def temporary_directory(self) -> Path:
        return self.data_directory / "tmp"

    @property
    def markers_directory(self) -> Path:
        return self.data_directory / "markers"

    @property
    def thumbnails_directory(self) -> Path:
        return self.data_directory / "thumbnails"
