from enum import StrEnum, auto

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from liftelier.models.base import Base


class CounterName(StrEnum):
    CATALOG_REVISION = auto()
    SMS_REQUESTS = auto()


class Counter(Base):
    """A named counter whose row lock serializes its writers. Migrations insert the rows."""

    __tablename__ = "counters"

    name: Mapped[CounterName] = mapped_column(primary_key=True)
    value: Mapped[int] = mapped_column(BigInteger, default=0)
