import pytest

from liftelier.services.database import transaction


def test_nested_transaction_raises(app):
    with app.app_context(), transaction(), pytest.raises(RuntimeError, match="nested"), transaction():
        pass
