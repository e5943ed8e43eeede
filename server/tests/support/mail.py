"""A MailSender that records mail instead of delivering it."""


class RecordingMailSender:
    def __init__(self):
        self.sent_mails = []

    async def send(self, mail):
        self.sent_mails.append(mail)
