from shoalbook.mail import Mail


class RecordingMailer:
    """Keeps mail in memory instead of sending it."""

    def __init__(self) -> None:
        self.sent_mail: list[Mail] = []

    async def send_mail(self, mail: Mail) -> None:
        self.sent_mail.append(mail)

    def list_mail(self, email: str | None = None) -> list[Mail]:
        """Return the mail to `email`, or to anyone, newest first."""
        recipient = (email or "").strip().lower()
        return [mail for mail in reversed(self.sent_mail) if not recipient or mail.to == recipient]


class PrintingMailer(RecordingMailer):
    """Also prints each subject, which holds the code."""

    async def send_mail(self, mail: Mail) -> None:
        await super().send_mail(mail)
        print(f"Mail to {mail.to}: {mail.subject}", flush=True)
