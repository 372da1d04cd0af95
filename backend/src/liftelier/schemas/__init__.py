"""marshmallow schemas: request validation, response serialization and the source of openapi.json."""
