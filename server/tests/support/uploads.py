from tests.support.sample_files import PDF_CONTENT, build_image

JPEG_CONTENT = build_image()


def post_document(client, lead, content=PDF_CONTENT, file_name="contract.pdf", headers=None, **overrides):
    fields = {"leadId": lead["id"], "category": "contract", "title": "Assignment agreement"} | overrides
    return client.post("/documents", data=fields, files={"file": (file_name, content)}, headers=headers)


def post_media(client, parent_type, parent, content=JPEG_CONTENT, headers=None, **overrides):
    fields = {"parentType": parent_type, "parentId": parent["id"], "kind": "photo"} | overrides
    return client.post("/media", data=fields, files={"file": ("capture", content)}, headers=headers)


def list_stored_files(settings):
    """List temporary files too, so that a comparison also detects a leaked one."""
    directories = (settings.files_directory, settings.temporary_directory)
    return [path.name for directory in directories for path in directory.glob("*")]
