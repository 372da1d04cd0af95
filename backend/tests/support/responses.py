def get_error(response):
    return response.status_code, response.json["code"]


def get_invalid_fields(response):
    assert response.status_code == 422, response.json
    return set(response.json["fieldErrors"])
