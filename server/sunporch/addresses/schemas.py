from typing import Annotated

from pydantic import Field

from sunporch.api.fields import ShortText

Address = Annotated[ShortText, Field(min_length=1)]
