import os
import socket
import subprocess
import sys

from tests.support import wait_until

HOST = "127.0.0.1"
RAW_REQUESTS = [
    b"GET /quotes?symbols=XAU HTTP/1.1\r\nHost: a\r\nX-Forwarded-For: 203.0.113.9\r\n\r\n",
    b"GET /candles HTTP/1.1\r\nHost: a\r\n\r\n",
    b"GET /fx HTTP/1.1\r\nHost: a\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n",
    b"not http\r\n\r\n",
]


def is_port_free(port):
    with socket.socket() as listener:
        try:
            listener.bind((HOST, port))
        except OSError:
            return False
    return True


def test_api_log_holds_no_client_address(database_url, tmp_path):
    port = next(filter(is_port_free, range(8160, 8200)))
    log_path = tmp_path / "api.log"
    with log_path.open("w") as log_file:
        process = subprocess.Popen(
            [sys.executable, "-m", "troyline.main", "--host", HOST, "--port", str(port)],
            env={**os.environ, "DATABASE_URL": database_url, "LOG_LEVEL": "DEBUG"},
            stdout=log_file,
            stderr=log_file,
        )

    try:
        wait_until(lambda: "running on" in log_path.read_text())
        for raw_request in RAW_REQUESTS:
            with socket.create_connection((HOST, port), timeout=10) as connection:
                connection.sendall(raw_request)
                assert connection.recv(8) == b"HTTP/1.1"
    finally:
        process.terminate()
        process.wait()

    log = log_path.read_text().replace(f"http://{HOST}:{port}", "")
    assert HOST not in log
    assert "203.0.113.9" not in log
