"""The path of a multipart request from the network to a stored file and its row."""
