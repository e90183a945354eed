"""Imports every model module, which registers its tables on `Base.metadata`."""

import daymark.auth.models
import daymark.backoffice.models
import daymark.images.models
import daymark.packages.models
import daymark.ratings.models
import daymark.regions.models
import daymark.tracks.models
import daymark.trips.models
import daymark.users.models  # noqa: F401
from daymark.database import Base

metadata = Base.metadata
