from shoalbook.mail import Mail


class RecordingMailer:
    """Keeps mail in memory instead of sending it."""

    def __init__(self) -> None:
        self.sent_mail: list[Mail] = []

    async def send_mail(self, mail: Mail) -> None:
        self.sent_mail.append(mail)
