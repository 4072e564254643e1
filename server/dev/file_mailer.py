from dataclasses import dataclass
from email.message import EmailMessage
from pathlib import Path

from alcada.core.clock import get_current_time


@dataclass(frozen=True)
class FileMailer:
    output_directory: Path

    def send_message(self, message: EmailMessage) -> None:
        self.output_directory.mkdir(exist_ok=True)
        output_path = self.output_directory / f"{get_current_time():%Y%m%d-%H%M%S-%f}.eml"
        output_path.write_bytes(message.as_bytes())
