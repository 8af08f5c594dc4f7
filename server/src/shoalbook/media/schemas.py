from shoalbook.schemas import ApiModel, MediaKey


class UploadedMedia(ApiModel):
    key: MediaKey
