import secrets

PASSWORD = secrets.token_urlsafe(12)


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", data={"username": email, "password": password})


def refresh_tokens(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def get_profile(client, access_token):
    return client.get("/me", headers={"Authorization": f"Bearer {access_token}"})
