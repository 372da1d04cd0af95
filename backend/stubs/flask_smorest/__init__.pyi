# flask-smorest ships no type information. These stubs cover the parts in use.
from collections.abc import Callable
from typing import Any, ClassVar, TypeVar

import flask
from apispec import APISpec
from marshmallow import Schema
from webargs.flaskparser import FlaskParser

_View = TypeVar("_View", bound=Callable[..., Any])
_SchemaArgument = type[Schema] | Schema

class Blueprint(flask.Blueprint):
    ARGUMENTS_PARSER: ClassVar[FlaskParser]
    def arguments(
        self, schema: _SchemaArgument, *, location: str = ..., as_kwargs: bool = ...
    ) -> Callable[[_View], _View]: ...
    def response(
        self, status_code: int, schema: _SchemaArgument | dict[str, str] = ..., *, content_type: str = ...
    ) -> Callable[[Callable[..., object]], Callable[..., flask.Response]]: ...
    def alt_response(
        self, status_code: int, *, schema: _SchemaArgument = ..., description: str = ..., success: bool = ...
    ) -> Callable[[_View], _View]: ...
    @staticmethod
    def doc(**kwargs: object) -> Callable[[_View], _View]: ...

class Api:
    ERROR_SCHEMA: ClassVar[type[Schema]]
    spec: APISpec
    def __init__(self, app: flask.Flask) -> None: ...
    def register_blueprint(self, blp: Blueprint) -> None: ...
