from tests.support.images import create_image, encode_image


def create_texture(client, **values):
    body = {
        "corners": [[0.1, 0.1], [0.9, 0.1], [0.9, 0.9], [0.1, 0.9]],
        "sampleWidthMm": 300,
        "repeatMode": "tile",
    } | values
    if "photoFileId" not in body:
        body["photoFileId"] = client.create_file(
            "materialPhoto", content=encode_image(create_image((300, 200)))
        )
    return client.post("/textures", json=body)
