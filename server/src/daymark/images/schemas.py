from daymark.schemas import ApiModel


class UploadedImage(ApiModel):
    url: str
    sha256: str
    width: int
    height: int
