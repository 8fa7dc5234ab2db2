"""Creates a business with its two test logins and one of the datasets."""

import secrets
from dataclasses import dataclass
from enum import StrEnum
from functools import cache

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.seed.builder import DatasetBuilder
from dev.seed.demo.dataset import add_demo_dataset
from dev.seed.long_names import add_long_names_dataset, repeat_text
from telli.auth.hashing import hash_password
from telli.auth.models import User
from telli.businesses.service import create_business
from telli.context import AppContext
from telli.members.models import Member, Role
from telli.members.service import ALL_PERMISSIONS, add_member
from telli.tenancy.transactions import lock_business

OWNER_EMAIL = "owner@telli.example"
STAFF_EMAIL = "staff@telli.example"
DEMO_PASSWORD = "telli-demo"


class Dataset(StrEnum):
    EMPTY = "empty"
    DEMO = "demo"
    LONG_NAMES = "long-names"


@dataclass(frozen=True)
class Team:
    owner: Member
    staff: Member


def add_empty_dataset(builder: DatasetBuilder) -> None:
    builder.add_hall("Kristal", capacity=600)


DATASET_FUNCTIONS = {
    Dataset.EMPTY: add_empty_dataset,
    Dataset.DEMO: add_demo_dataset,
    Dataset.LONG_NAMES: add_long_names_dataset,
}


@cache
def hash_demo_password() -> str:
    return hash_password(DEMO_PASSWORD)


def create_user(context: AppContext, db_session: Session, *, email: str, name: str) -> User:
    user = User(
        email=email, name=name, password_hash=hash_demo_password(), created_at=context.clock()
    )
    db_session.add(user)
    db_session.flush()
    return user


def seed_business(context: AppContext, dataset: Dataset, *, email_prefix: str) -> Team:
    owner_email, staff_email = email_prefix + OWNER_EMAIL, email_prefix + STAFF_EMAIL
    owner_name, staff_name = "Ayşe Yılmaz", "Emre Demir"
    if dataset is Dataset.LONG_NAMES:
        owner_name, staff_name = repeat_text(owner_name), repeat_text(staff_name)
    with context.database.write_sessionmaker.begin() as db_session:
        owner_user = create_user(context, db_session, email=owner_email, name=owner_name)
        staff_user = create_user(context, db_session, email=staff_email, name=staff_name)
        owner = create_business(context, db_session, user=owner_user, name="Lale Davet")
        scope = lock_business(context, db_session, owner.business_id)
        staff = add_member(scope, user=staff_user, role=Role.STAFF, permissions=ALL_PERMISSIONS)
        builder = DatasetBuilder(scope, owner, staff)
        DATASET_FUNCTIONS[dataset](builder)
        builder.insert_rows()
    return Team(owner, staff)


def seed_isolated_business(context: AppContext, dataset: Dataset) -> Team:
    return seed_business(context, dataset, email_prefix=f"{secrets.token_hex(4)}.")


def seed_demo_business_once(context: AppContext) -> None:
    statement = select(User.id).where(User.email.in_([OWNER_EMAIL, STAFF_EMAIL]))
    with context.database.read_sessionmaker.begin() as db_session:
        is_seeded = db_session.scalar(statement) is not None
    if not is_seeded:
        seed_business(context, Dataset.DEMO, email_prefix="")
