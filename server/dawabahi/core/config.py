from functools import cache
from typing import Literal

from pydantic import Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url


class DatabaseSettings(BaseSettings):
    """The settings that migrations need. Each field is the environment variable of its name."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str


class Settings(DatabaseSettings):
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    cors_origins: list[str] = Field(default_factory=list)
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"

    access_token_seconds: PositiveInt = 15 * 60
    refresh_token_days: PositiveInt = 90

    # Each limit applies to one window of `rate_limit_window_seconds`.
    rate_limit_window_seconds: PositiveInt = 15 * 60
    failed_attempts_per_account: PositiveInt = 10
    failed_attempts_per_address: PositiveInt = 200
    signups_per_address: PositiveInt = 500
    reset_mails_per_account: PositiveInt = 3
    mails_per_address: PositiveInt = 50
    invites_per_account: PositiveInt = 30

    # Without `smtp_host`, the worker prints mail instead of sending it.
    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: str = "no-reply@dawabahi.example"

    @property
    def redis_prefix(self) -> str:
        """Separates the keys and channels of servers that share Redis but not a database."""
        return f"dawabahi:{make_url(self.database_url).database}:"


@cache
def get_settings() -> Settings:
    return Settings()
