class TroylineError(Exception):
    """Base of the errors that this package raises on purpose."""


class NotFoundError(TroylineError):
    """The requested resource does not exist. The API answers 404."""


class DataUnavailableError(TroylineError):
    """The data set is not stored yet, or the database is unreachable. The API answers 503."""


class FeedError(TroylineError):
    """An upstream feed gave no usable response."""


class NoFeedDataError(FeedError):
    """The feed is working but has nothing for this request, such as an unknown symbol."""
