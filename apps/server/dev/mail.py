from django.core.mail import EmailMessage
from django.core.mail.backends.console import EmailBackend


class ConsoleTextBackend(EmailBackend):
    """Prints the recipient and the subject, which holds the code, without the MIME source."""

    def write_message(self, message: EmailMessage) -> None:
        self.stream.write(f"Mail to {', '.join(message.to)}: {message.subject}\n")
