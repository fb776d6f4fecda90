"""Starts the proxy that docs/deployment.md describes, with all its files in one directory."""

import subprocess

from config.settings.environment import SERVER_DIRECTORY
from tests.processes import run_server

SITE_CONFIGURATION_PATH = SERVER_DIRECTORY.parent / "deploy" / "nginx.conf"

MAIN_CONFIGURATION = """
daemon off;
pid nginx.pid;
error_log stderr;
events {}
http {
    client_body_temp_path temp;
    fastcgi_temp_path temp;
    proxy_temp_path temp;
    scgi_temp_path temp;
    uwsgi_temp_path temp;
    include site.conf;
}
"""

CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem"
    " -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1"
)


def create_certificate(directory):
    subprocess.run(CERTIFICATE_COMMAND.split(), cwd=directory, check=True, capture_output=True)
    return directory / "fullchain.pem"


def run_nginx(*, port, upstream_ports, directory):
    """Run deploy/nginx.conf with only its ports and paths replaced."""
    replacements = {
        "listen 443": f"listen 127.0.0.1:{port}",
        "127.0.0.1:8001;": f"127.0.0.1:{upstream_ports[0]};",
        "127.0.0.1:8002;": f"127.0.0.1:{upstream_ports[1]};",
        "/etc/ssl/sayso": str(directory),
        "/var/log/nginx": str(directory),
    }
    site_configuration = SITE_CONFIGURATION_PATH.read_text()
    for original, replacement in replacements.items():
        assert original in site_configuration
        site_configuration = site_configuration.replace(original, replacement)

    (directory / "site.conf").write_text(site_configuration)
    (directory / "nginx.conf").write_text(MAIN_CONFIGURATION)
    command = ["nginx", "-p", directory, "-c", "nginx.conf", "-e", "stderr"]
    return run_server(command, port=port, log_path=directory / "nginx.log")
