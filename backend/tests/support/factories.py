import factory
from sqlalchemy import func, select
from sqlalchemy.orm import scoped_session, sessionmaker

from liftelier.models.accounts import User
from liftelier.models.catalog import (
    LAYOUTS_BY_SURFACE,
    CatalogOption,
    DoorFinish,
    Material,
    ProjectTemplate,
    Surface,
)
from liftelier.models.files import FilePurpose, StoredFile
from liftelier.models.projects import Project
from liftelier.models.tickets import Ticket, TicketMessage, TicketType
from tests.support.images import create_image, encode_image
from tests.support.projects import CREATION_TIME

# Separate from the application's sessions, so that each request starts as it does in production.
factory_session = scoped_session(sessionmaker(expire_on_commit=False))
SMALL_JPEG = encode_image(create_image((1, 1)))


def count_rows(model):
    return factory_session.scalar(select(func.count()).select_from(model))


class ModelFactory(factory.alchemy.SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = factory_session
        sqlalchemy_session_persistence = "commit"


class UserFactory(ModelFactory):
    class Meta:
        model = User

    phone = factory.Sequence(lambda index: f"+1212{2_000_000 + index}")


class CatalogFileFactory(ModelFactory):
    class Meta:
        model = StoredFile

    purpose = FilePurpose.CATALOG_TEXTURE
    width = height = size_bytes = 1

    @factory.post_generation
    def write_content(self, *_arguments):
        (factory_session.info["media_directory"] / f"{self.id}.jpg").write_bytes(SMALL_JPEG)


class CatalogEntryFactory(ModelFactory):
    class Meta:
        abstract = True

    name = factory.Sequence(lambda index: f"Entry {index}")
    base_color = "#B9BCBF"
    material = Material.BRUSHED_METAL
    texture_width_mm = 500
    thumbnail_file_id = factory.LazyFunction(lambda: CatalogFileFactory().id)


class DoorFinishFactory(CatalogEntryFactory):
    class Meta:
        model = DoorFinish


class OptionFactory(CatalogEntryFactory):
    class Meta:
        model = CatalogOption

    surface = Surface.WALL
    category = "Metal"
    code = factory.Sequence(lambda index: f"TEST-{index}")
    texture_file_id = factory.SelfAttribute("thumbnail_file_id")
    layout = factory.LazyAttribute(lambda option: LAYOUTS_BY_SURFACE[option.surface][0])
    sort_order = 10


class DoorOptionFactory(OptionFactory):
    surface = Surface.DOOR
    finishes = factory.List(["Hairline steel", "Brass"])


class TemplateFactory(ModelFactory):
    class Meta:
        model = ProjectTemplate

    name = factory.Sequence(lambda index: f"Template {index}")
    thumbnail_file_id = factory.LazyFunction(lambda: CatalogFileFactory().id)
    design = factory.LazyFunction(
        lambda: {f"{surface}OptionId": str(OptionFactory(surface=surface).id) for surface in Surface}
    )
    sort_order = 1


class ProjectFactory(ModelFactory):
    class Meta:
        model = Project

    owner = factory.SubFactory(UserFactory)
    name = "Lobby A"
    created_at = updated_at = CREATION_TIME


class TicketFactory(ModelFactory):
    class Meta:
        model = Ticket

    owner = factory.SubFactory(UserFactory)
    type = TicketType.SUPPORT
    subject = "Export fails"


class MessageFactory(ModelFactory):
    class Meta:
        model = TicketMessage

    author_id = factory.SelfAttribute("ticket.owner_id")
    is_staff = False
    body = "The PDF is blank."
