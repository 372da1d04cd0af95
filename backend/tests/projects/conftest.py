import pytest

from liftelier.models.catalog import Surface
from tests.support.factories import DoorOptionFactory, OptionFactory


@pytest.fixture
def surface_selections(app):
    """One option for each of the four surfaces."""
    return {
        "doorOptionId": str(DoorOptionFactory().id),
        "wallOptionId": str(OptionFactory(surface=Surface.WALL).id),
        "ceilingOptionId": str(OptionFactory(surface=Surface.CEILING).id),
        "floorOptionId": str(OptionFactory(surface=Surface.FLOOR).id),
    }
