from marshmallow.fields import Field
from werkzeug.datastructures import FileStorage

class Upload(Field[FileStorage]): ...
