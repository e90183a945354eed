from typing import Annotated

from fastapi import APIRouter, Depends

from daymark.auth.dependencies import CurrentUserId
from daymark.database import DatabaseSession
from daymark.errors import UnauthorizedError, describe_errors
from daymark.users import schemas
from daymark.users.models import User

router = APIRouter(tags=["users"], responses=describe_errors(401))


def load_current_user(user_id: CurrentUserId, session: DatabaseSession) -> User:
    user = session.get(User, user_id)
    if user is None:
        raise UnauthorizedError("The account no longer exists")
    return user


CurrentUser = Annotated[User, Depends(load_current_user)]


@router.get("/me")
def get_current_user(user: CurrentUser) -> schemas.User:
    return schemas.User.model_validate(user)


@router.put("/settings", responses=describe_errors(400))
def update_settings(settings: schemas.UserSettings, user: CurrentUser) -> schemas.UserSettings:
    user.units = settings.units
    user.off_route_alert = settings.off_route_alert
    user.near_stay_alert = settings.near_stay_alert
    user.off_route_threshold_m = settings.off_route_threshold_m
    return settings
