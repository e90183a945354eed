from alembic import context

from daymark.database import get_engine
from daymark.models import metadata

with get_engine().begin() as connection:
    context.configure(
        connection=connection,
        target_metadata=metadata,
        # Celery's SQLAlchemy transport creates and owns the kombu_* tables.
        include_name=lambda name, _type, _parent_names: not str(name).startswith("kombu_"),
    )
    context.run_migrations()
