from functools import cache
from typing import Annotated

from fastapi import Depends
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings that migrations need. Each field is the environment variable of its name."""

    model_config = SettingsConfigDict(env_file=".env", extra="ignore", hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    cors_origins: list[str] = Field(default_factory=list)


@cache
def get_settings() -> Settings:
    return Settings()


AppSettings = Annotated[Settings, Depends(get_settings)]
