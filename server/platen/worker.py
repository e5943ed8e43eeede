"""The worker's entry point: `celery -A platen.worker worker --beat`."""

from platen.config import WorkerSettings, load_settings
from platen.jobs import create_celery_app
from platen.mail.sender import SmtpMailSender

settings = load_settings(WorkerSettings)
app = create_celery_app(settings, SmtpMailSender(settings.smtp_url, settings.mail_from))
