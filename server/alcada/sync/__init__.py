"""The change feed and the event socket."""
