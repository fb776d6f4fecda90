import json

from asgiref.sync import async_to_sync


@async_to_sync
async def read_body(response):
    return b"".join([chunk async for chunk in response.streaming_content])


def download_export(client, export_id):
    return json.loads(read_body(client.get(f"/exports/{export_id}/file")))


def export_data(client):
    return download_export(client, client.post("/exports").json()["id"])
